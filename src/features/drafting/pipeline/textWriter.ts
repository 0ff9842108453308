import type { TextModel } from '../engines/model';
import { LABELS, OPENING } from './examples';
import { logChance } from './odds';
import { asData } from './wording';
import type { Attempt, Writer } from './writer';

const LINE_TOKENS = 40;
const TOPIC_TOKENS = 24;
/** In log odds. A fact that is lost costs more than a sentence that has to be tapped away. */
const SURELY_NO_FACT = 1;

/** Has llama.cpp write the next worked example, a line at a time. */
export function textWriter(model: TextModel, note: string, seed: number): Writer {
  const opening = `${OPENING}${LABELS.note} ${asData(note)}\n${LABELS.title}`;
  const asked = (title: string): string => `${opening} ${asData(title)}\n`;
  let calls = 0;
  let topics: string | undefined;
  /** All that has been written, which later questions follow on from, so as to find it cached. */
  let page = opening;

  const write = (prompt: string, { signal, temperature }: Attempt, maxTokens = LINE_TOKENS) =>
    model.write({ prompt, maxTokens, temperature, seed: seed + calls++ }, signal);

  return {
    question: async (attempt) => [await write(opening, attempt)],
    async kind(title, signal) {
      const odds = await model.odds(asked(title), signal);
      return logChance(odds, 'Options') > logChance(odds, 'C', 'Ca', 'Cause', 'Causes')
        ? 'choice'
        : 'question';
    },
    async hypotheses({ title, kind }, attempt) {
      // A few words for each first, since a list of those seldom names one thing twice.
      const lead = asked(title) + LABELS[kind];
      topics ??= await write(lead, attempt, TOPIC_TOKENS);
      const lines = attempt.kept.map((line, index) => `${index + 1}. ${asData(line)}\n`);
      page = `${lead}${topics}\n${lines.join('')}`;
      return [await write(`${page}${lines.length + 1}.`, attempt)];
    },
    async checks(_, attempt) {
      const lines = attempt.kept.map((line) => `${LABELS.check} ${asData(line)}\n`);
      return [await write(`${page}${lines.join('')}${LABELS.check}`, attempt)];
    },
    async isFact(sentence, signal) {
      const odds = await model.odds(page + LABELS.sorted(asData(sentence)), signal);
      return logChance(odds, 'the') - logChance(odds, 'a') < SURELY_NO_FACT;
    },
  };
}
