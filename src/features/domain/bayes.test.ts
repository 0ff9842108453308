import { anyBoard } from '@test/arbitraries';
import { ARGUMENT, boardOf, concluded, NOW, testId } from '@test/builders';
import fc from 'fast-check';

import { addHypotheses, deleteHypothesis, ruleOut } from './hypotheses';
import { bayesModeOf, formatPosterior, posteriorsOf } from './posteriors';
import { parsePrior, priorsOf, setPriors } from './priors';
import { rankRows } from './rank';
import { ratingAt } from './ratings';

const shown = (board) =>
  [...posteriorsOf(board).values()].map((each, _, all) => formatPosterior(each, all.length));
const priors = (board) => board.hypotheses.map(({ prior }) => Number(prior.toFixed(4)));
const withPriors = (typed) =>
  setPriors(boardOf(Object.fromEntries(typed.map((_, row) => [`H${row}`, '']))), typed);
const addOne = (board) => addHypotheses(board, [{ title: 'New' }], testId);

describe('posteriors', () => {
  test('strongly for against neutral gives 80% and 20%', () => {
    expect(shown(boardOf({ H1: '++', H2: '0' }))).toEqual(['80.0%', '20.0%']);
  });

  test('can disagree with the rank', () => {
    const board = boardOf({ H1: '+', H2: '++ ++ ++ ++ ++ -' });
    expect(rankRows(board)[0].hypothesis.title).toBe('H1');
    expect(shown(board)).toEqual(['0.4%', '99.6%']);
  });

  test('are never certain while there is a rival, however long the rows', () => {
    const board = boardOf({ H1: '++ '.repeat(300), H2: '-- '.repeat(300) });
    expect(shown(board)).toEqual(['>99.9%', '<0.1%']);
    expect(shown(ruleOut(board, board.hypotheses[0].id, ARGUMENT, NOW))).toEqual(['100.0%']);
  });

  test('equal the prior times the product of the likelihood ratios', () => {
    const ratio = { strongFor: 4, for: 2, neutral: 1, na: 1, against: 0.5, strongAgainst: 0.25 };
    fc.assert(
      fc.property(anyBoard, (blank) => {
        const typed = blank.hypotheses.map((_, row) => (row + 1) / 10);
        const weights = blank.hypotheses.map(({ ratings }, row) =>
          [...ratings].reduce(
            (p, _, at) => p * ratio[ratingAt(ratings, at)?.value ?? 'na'],
            typed[row],
          ),
        );
        const total = weights.reduce((a, b) => a + b);
        expect([...posteriorsOf(setPriors(blank, typed)).values()]).toEqual(
          weights.map((weight) => expect.closeTo(weight / total, 10)),
        );
      }),
    );
  });
});

describe('priors', () => {
  test('are renormalised on saving', () => {
    expect(priors(withPriors([0.2, 0.6]))).toEqual([0.25, 0.75]);
    expect(priors(withPriors([0.01, 0.33, 0.56, 0.1]))).toEqual([0.01, 0.33, 0.56, 0.1]);
  });

  test('are refused below 0.01, as typed or once renormalised', () => {
    expect(() => withPriors([0.009, 0.5])).toThrow('from 0.01 to 1');
    expect(() => withPriors([0.01, 0.9, 0.9])).toThrow('fall below 0.01');
    expect(() => withPriors([0.5, parsePrior('half')])).toThrow('from 0.01 to 1');
  });

  test('are read with a decimal point or comma, and nothing else', () => {
    expect([' 0,25', '.25', '1', '', '1e-1', '0,2,5'].map(parsePrior)).toEqual([
      0.25,
      0.25,
      1,
      NaN,
      NaN,
      NaN,
    ]);
  });

  test('make room for a new hypothesis, none below 0.01', () => {
    expect(priors(addOne(withPriors([0.6, 0.4])))).toEqual([0.4, 0.2667, 0.3333]);
    expect(priors(addOne(withPriors([0.01, 0.99])))).toEqual([0.01, 0.6567, 0.3333]);
  });

  test('share out a deleted one, and ignore a ruling out', () => {
    const board = withPriors([0.5, 0.3, 0.2]);
    const { id } = board.hypotheses[2];
    expect(priors(deleteHypothesis(board, id))).toEqual([0.625, 0.375]);
    expect(priors(ruleOut(board, id, ARGUMENT, NOW))).toEqual([0.5, 0.3, 0.2]);
  });

  test('still add up to 1 on the fullest board', () => {
    let board = withPriors([0.01, 0.99]);
    while (board.hypotheses.length < 30) board = addOne(board);
    const all = priorsOf(board.hypotheses);
    expect(all.reduce((a, b) => a + b)).toBeCloseTo(1, 10);
    expect(Math.min(...all)).toBe(0.01);
  });
});

test('exact halves round up', () => {
  const board = setPriors(boardOf({ A: '.', B: '++', C: '.' }), [0.5, 0.2, 0.3]);
  expect(shown(board)).toEqual(['31.3%', '50.0%', '18.8%']);
});

test.each([true, false])('with the switch at %s, only a concluded board keeps its mode', (on) => {
  const open = boardOf({ A: '+', B: '-' });
  expect(bayesModeOf({ ...open, bayesMode: !on }, on)).toBe(on);
  expect(bayesModeOf({ ...concluded(open), bayesMode: !on }, on)).toBe(!on);
});
