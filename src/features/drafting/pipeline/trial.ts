import type { LanguageModel, Loading } from '../engines/model';
import { queueFor } from '../engines/queue';
import type { BoardToRate, Suggestions } from './contract';
import { suggest } from './suggest';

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
  let [found, wrong] = [0, 0];
  const mark = (fact: number, suggestions: Suggestions): void => {
    const answers = ANSWERS[fact] ?? [];
    for (const [row, given] of suggestions.entries()) {
      if (!given) continue;
      if (given === answers[row]) found += 1;
      // Evidence for one rival may fairly be counted against the others, and the reverse.
      else if (answers[row] || answers.includes(given)) wrong += 1;
    }
  };
  await suggest(queueFor(model).model, BOARD, signal, mark, onProgress);
  return wrong === 0 && found >= MIN_FOUND;
}
