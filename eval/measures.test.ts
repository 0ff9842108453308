import { join } from 'node:path';

import { readCases } from './cases';
import { summarise } from './measures';

test('repeats, invented evidence and unrated or neutral cells all count against a draft', () => {
  const each = {
    text: 'The roof leaks. The wall is wet. The pipes are dry.',
    clearCut: { hypotheses: ['A', 'B'], evidence: ['1', '2', '3'], signs: ['+-.', '---'] },
  };
  const evidence = ['The roof leaks', 'the wall is wet.', 'It snowed'].map((title) => ({
    title,
    quoted: true,
  }));
  const draft = { title: 'Why?', hypotheses: ['Rain', 'rain.'], evidence, ratings: [] };
  expect(
    summarise([
      {
        case: each,
        draft,
        seconds: 1,
        tokens: 9,
        fixedRatings: [
          ['strongFor', 'for', 'for'],
          ['against', 'neutral', null],
        ],
      },
    ]),
  ).toMatchObject({
    'valid boards': '0% (0/1)',
    "evidence in the user's words": '67% (2/3)',
    'clear-cut ratings, right sign': '40% (2/5)',
    'clear-cut ratings, wrong sign': '20% (1/5)',
    'always the commonest sign': '80% (4/5)',
  });
});

test('the bundled cases are two equal halves, with a label for every fixed cell', () => {
  const cases = readCases(join(__dirname, 'cases.jsonl'));
  expect(cases.filter(({ half }) => half === 'untuned')).toHaveLength(cases.length / 2);
  for (const { hypotheses, evidence, signs } of cases.flatMap(({ clearCut }) => clearCut ?? [])) {
    expect(signs.map((row) => row.length)).toEqual(hypotheses.map(() => evidence.length));
  }
});
