import { join } from 'node:path';

import { standInModel } from '@test/drafting/standIns';

import { readCases } from './cases';
import { summarise } from './measures';
import type { Board } from './method';
import { pipeline } from './pipeline';

const cost = { seconds: 1, tokens: 9 };

test('repeats, parts of sentences and rated checks count against a draft', () => {
  const board: Board = {
    title: 'Why?',
    hypotheses: ['Rain', 'rain.'],
    evidence: ['the roof leaks.', 'The wall is wet', 'To check: Is it old?', 'To check: Ice?'],
    ratings: [[null, null, null, 'for']],
  };
  const text = 'The roof leaks. I doubt that the wall is wet.';
  expect(summarise([{ case: { text }, board, ...cost }])).toMatchObject({
    'valid drafts': '0% (0/1)',
    'evidence whole, or an unrated check': '50% (2/4)',
  });
});

test('an unrated cell lowers coverage and not accuracy, and a tie is no lead', () => {
  const given = { hypotheses: ['A', 'B'], evidence: ['1', '2', '3'] };
  const result = (...ratings: Board['ratings']) => ({
    case: { ...given, signs: ['+.0', '--0'], truth: 0 },
    board: { ...given, title: '', ratings },
    ...cost,
  });
  expect(
    summarise([
      result(['for', null, null], [null, 'for', null]),
      result([null, null, null], ['against', null, 'for']),
    ]),
  ).toMatchObject({
    'suggestions on clear cells with the right sign': '67% (2/3)',
    'clear cells with a suggestion': '50% (3/6)',
    "irrelevant facts' cells with a sign": '25% (1/4)',
    'true hypothesis alone in first place': '50% (1/2)',
  });
});

test('a case with hypotheses and evidence is only rated', async () => {
  const given = {
    hypotheses: ['The starter has died', 'The oven leaks'],
    evidence: ['The oven is new', 'The starter smells'],
  };
  const method = pipeline(standInModel(), { seed: 1, untimed: true, ratings: true });
  expect(await method.run(given, () => {})).toMatchObject({
    ...given,
    ratings: [
      [null, 'for'],
      ['against', null],
    ],
  });
});

test('at least 40 bundled boards are untuned, and every cell has a label', () => {
  const cases = readCases(join(__dirname, 'boards.jsonl'));
  expect(cases.filter(({ half }) => half === 'untuned').length).toBeGreaterThanOrEqual(40);
  for (const { hypotheses, evidence, signs } of cases) {
    expect(signs?.map((row) => row.length)).toEqual(hypotheses?.map(() => evidence?.length));
  }
});
