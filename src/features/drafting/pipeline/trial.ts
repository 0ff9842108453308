import type { LanguageModel, Loading } from '../engines/model';
import { queueFor } from '../engines/queue';
import type { BoardToRate, Suggestions } from './contract';
import { raterFor } from './suggest';

const BOARD: BoardToRate = {
  question: 'Why will the car not start?',
  kind: 'question',
  hypotheses: ['A bad key', 'A flat battery', 'Lack of fuel'],
  facts: [
    'The battery was tested and is fine',
    'There is no shortage of fuel in the tank',
    'It has started failing since the key got bent',
    'The garage found nothing wrong with the key',
  ],
};
/** For each fact, what it says of each hypothesis. */
const ANSWERS: Suggestions[] = [
  [null, 'against', null],
  [null, null, 'against'],
  ['for', null, null],
  ['against', null, null],
];
const MIN_FOUND = 3;

/** Whether a model's suggestions are worth showing. Rejects if its engine fails. */
export async function passesTrial(
  model: LanguageModel,
  { signal, onProgress }: Loading,
): Promise<boolean> {
  const rate = await raterFor(queueFor(model).model, BOARD, signal);
  let found = 0;
  for (const [index, fact] of BOARD.facts.entries()) {
    const answers = ANSWERS[index] ?? [];
    for (const [row, given] of (await rate(fact)).entries()) {
      if (!given) continue;
      if (given === answers[row]) found += 1;
      // Evidence for one rival may fairly be counted against the others, and the reverse.
      else if (answers[row] || answers.includes(given)) return false;
    }
    onProgress((index + 1) / ANSWERS.length);
  }
  return found >= MIN_FOUND;
}
