import type { TextModel } from '../engines/model';
import { LABELS, LEADS, OPENING, pageOf } from './examples';
import { logChance } from './odds';
import { asData, DILEMMA } from './wording';
import type { Attempt, Rivals, Writer } from './writer';

const LINE_TOKENS = 40;
const LIKELY_ENOUGH = 0.1;
/** In log odds. A fact that is lost costs more than a sentence that has to be tapped away. */
const SURELY_NO_FACT = 0.5;

/** Has llama.cpp write the next worked example, a line at a time. */
export function textWriter(model: TextModel, note: string, seed: number): Writer {
  let calls = 0;
  const after = (rivals: Rivals, rest: string): string =>
    OPENING + asData(pageOf(note, rivals) + rest);
  const write = async (prompt: string, { signal, temperature }: Attempt): Promise<string[]> => [
    await model.write(
      { prompt, maxTokens: LINE_TOKENS, temperature, seed: seed + calls++ },
      signal,
    ),
  ];

  return {
    async question(attempt) {
      const prompt = `${OPENING}${LABELS.note} ${asData(note)}\n${LABELS.title}`;
      // "Why am I tired?" has rival answers, where "What should I tell my doctor?" has none.
      const odds = DILEMMA.test(note) ? [] : await model.odds(prompt, attempt.signal);
      const lead = logChance(odds, 'Why') > Math.log(LIKELY_ENOUGH) ? ' Why' : '';
      return (await write(prompt + lead, attempt)).map((line) => lead + line);
    },
    async kind(title, signal) {
      const odds = await model.odds(after({ title, kind: 'question', hypotheses: [] }, ''), signal);
      return logChance(odds, 'Options') > logChance(odds, 'Most') ? 'choice' : 'question';
    },
    hypotheses(frame, attempt) {
      const lead = LEADS[frame.kind][attempt.kept.length] ?? '';
      return write(after({ ...frame, hypotheses: attempt.kept }, lead), attempt);
    },
    checks(rivals, attempt) {
      const lines = attempt.kept.map((line) => `${LABELS.check} ${line}\n`);
      return write(after(rivals, lines.join('') + LABELS.check), attempt);
    },
    async isFact(rivals, sentence, signal) {
      const odds = await model.odds(after(rivals, LABELS.sorted(sentence)), signal);
      return logChance(odds, 'the', 'only') - logChance(odds, 'a') < SURELY_NO_FACT;
    },
  };
}
