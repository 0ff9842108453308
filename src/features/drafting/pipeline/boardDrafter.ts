import { textProblem } from '@/features/domain/limits';
import { onAbort } from '@/utils/abort';

import type { LanguageModel, Loading, TextModel } from '../engines/model';
import { queueFor } from '../engines/queue';
import type { BoardDrafter } from './contract';
import { OPENING } from './examples';
import { formWriter } from './formWriter';
import { DESCRIPTION_RULE, TIMEOUT_MS } from './limits';
import { noteOf } from './note';
import { outline } from './outline';
import { splitSentences } from './sentences';
import { suggest } from './suggest';
import { textWriter } from './textWriter';

/** Asked again about the same text, the person wants something different. */
const TEMPERATURE = { first: 0.2, again: 0.8 };
/** Of the time allowed: what reading the description may take, and when to settle for less. */
const SHARE = { reading: 0.3, hurry: 0.7 };
/** However slow the device, the model reads this many characters. */
const MIN_NOTE_LENGTH = 200;
const OPENING_STEPS = 8;

interface DrafterOptions {
  /** Fixes the sampling, so that a run can be repeated. */
  seed?: number;
  timeoutMs?: number;
}

/** In steps, since the engines report no progress within a prompt. Gives characters a millisecond. */
async function readOpening(model: TextModel, { signal, onProgress }: Loading): Promise<number> {
  const started = Date.now();
  for (let step = 1; step <= OPENING_STEPS; step += 1) {
    await model.odds(OPENING.slice(0, (OPENING.length * step) / OPENING_STEPS), signal);
    onProgress(step / OPENING_STEPS);
  }
  return OPENING.length / (Date.now() - started);
}

export function createBoardDrafter(
  loaded: LanguageModel,
  { seed, timeoutMs = TIMEOUT_MS }: DrafterOptions = {},
): BoardDrafter {
  const { model, isSound } = queueFor(loaded);
  let readingSpeed = Infinity;
  let lastText: string | undefined;

  return {
    isSound,
    suggest: (...request) => suggest(model, ...request),
    async prepare(loading) {
      if (model.kind === 'text') readingSpeed = await readOpening(model, loading);
    },
    async draft(description, cancel, onProgress) {
      const problem = textProblem(DESCRIPTION_RULE, description);
      if (problem) throw new Error(problem);
      const temperature = description === lastText ? TEMPERATURE.again : TEMPERATURE.first;
      lastText = description;

      const sentences = splitSentences(description);
      if (sentences.length === 0) throw new Error('The description has no words');
      const readable = Math.max(MIN_NOTE_LENGTH, readingSpeed * timeoutMs * SHARE.reading);
      const note = noteOf(sentences, readable);
      const writer =
        model.kind === 'text'
          ? textWriter(model, note, seed ?? Math.floor(Math.random() * 2 ** 30))
          : formWriter(model, note);

      const [hurry, stop] = [new AbortController(), new AbortController()];
      const end = (): void => [stop, hurry].forEach((each) => each.abort());
      const timers = Number.isFinite(timeoutMs)
        ? [setTimeout(() => hurry.abort(), timeoutMs * SHARE.hurry), setTimeout(end, timeoutMs)]
        : [];
      const stopListening = onAbort(cancel, end);
      try {
        const run = { description, temperature, hurry: hurry.signal, signal: stop.signal };
        return await outline(run, writer, sentences, (progress) => onProgress?.(progress));
      } finally {
        timers.forEach(clearTimeout);
        stopListening();
      }
    },
  };
}
