import { standInModel } from '@test/drafting/standIns';

import type { BoardToRate, Suggestions } from './contract';
import { suggest } from './suggest';

type Chances = Record<string, number>;

/** Rates one fact on a model whose odds depend on how the prompt ends. */
async function rate(byEnding: Record<string, Chances>, board: Partial<BoardToRate> = {}) {
  const model = standInModel({
    write: async ({ prompt }) => `${/- (.*) \($/.exec(prompt)?.[1]})`,
    async odds(prompt) {
      const [, chances = {}] = Object.entries(byEnding).find(([end]) => prompt.endsWith(end)) ?? [];
      return Object.entries(chances).map(([token, probability]) => ({ token, probability }));
    },
  });
  const hypotheses = ['damp', 'mice', 'wind', 'pipes', 'birds'];
  let column: Suggestions = [];
  await suggest(
    model,
    { question: 'Why?', kind: 'question', hypotheses, facts: ['A fact'], ...board },
    new AbortController().signal,
    (_, suggestions) => (column = suggestions),
  );
  return column;
}

const TOPICS = { 'rule out (': { damp: 0.9 }, 'suspect (': { m: 0.9 } };
const NONE = [null, null, null, null, null];

test('a sign goes to the hypothesis that the model would name', async () => {
  expect(await rate({ ...TOPICS, can: { ' rule': 0.95, ' suspect': 0.01 } })).toEqual([
    'against',
    null,
    null,
    null,
    null,
  ]);
  expect(await rate({ ...TOPICS, can: { ' rule': 0.5, ' suspect': 0.4 } })).toEqual([
    'against',
    'for',
    null,
    null,
    null,
  ]);
});

test('nothing is suggested where the model would say nothing', async () => {
  expect(await rate({ ...TOPICS, can: { ' say': 0.8, ' rule': 0.2 } })).toEqual(NONE);
});

test('nothing is suggested where it is torn between the signs', async () => {
  const can = { ' rule': 0.6, ' suspect': 0.3 };
  expect(await rate({ can, '(': { damp: 0.9 } })).toEqual(NONE);
});

test.each([
  ['yes', 'for'],
  ['no', 'against'],
])('where it is torn, a %s that it gives to no rival decides', async (answer, sign) => {
  const torn = { can: { ' rule': 0.6, ' suspect': 0.3 }, '(': { damp: 0.9 } };
  const even = { ' yes': 0.2, ' no': 0.2 };
  const leaning = { ...even, [` ${answer}`]: 0.6 };
  const [first, ...rest] = await rate({ ...torn, 'damp?\nA: A fact, so': leaning, so: even });
  expect([first, rest]).toEqual([sign, NONE.slice(1)]);
  expect(await rate({ ...torn, so: leaning })).toEqual(NONE);
});

test('nothing is suggested where it has no hypothesis in mind, or no odds', async () => {
  const even = { damp: 0.2, mice: 0.2, wind: 0.2, pipes: 0.2, birds: 0.2 };
  expect(await rate({ can: { ' rule': 0.6, ' say': 0.3 }, '(': even })).toEqual(NONE);
  expect(await rate({ can: { ' rule': 1 }, '(': { ghosts: 0.99 } })).toEqual(NONE);
  expect(await rate({})).toEqual(NONE);
});

test('options that begin alike are told apart by what follows', async () => {
  const odds = { can: { ' favor': 0.9 }, 'favor (': { Job: 1 }, 'favor (Job': { ' B': 0.9 } };
  expect(await rate(odds, { kind: 'choice', hypotheses: ['Job A', 'Job B'] })).toEqual([
    null,
    'for',
  ]);
});

test('a lone hypothesis gets no suggestion', async () => {
  expect(await rate({ ...TOPICS, can: { ' rule': 1 } }, { hypotheses: ['damp'] })).toEqual([null]);
});
