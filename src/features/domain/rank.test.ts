import { anyBoard } from '@test/arbitraries';
import { ARGUMENT, boardOf, NOW } from '@test/builders';
import fc from 'fast-check';

import { ruleOut } from './hypotheses';
import { firstPlaced, rankRows } from './rank';
import { ratingAt } from './ratings';
import { tallyOf } from './scores';

const titles = (board) => rankRows(board).map(({ hypothesis }) => hypothesis.title);

test('fewest refutations rank first, and support breaks ties', () => {
  expect(titles(boardOf({ H1: '+ . .', H2: '+ + +', H3: '- ++ ++' }))).toEqual(['H2', 'H1', 'H3']);
});

test('strong ratings count twice; neutral, not applicable and unrated count nothing', () => {
  const board = boardOf({ H: '-- - 0 na . + ++ ++' });
  expect(tallyOf(board, board.hypotheses[0])).toMatchObject({
    refutation: 3,
    support: 5,
    rated: 7,
  });
});

// From "A Tradecraft Primer" (US government, 2009), which publishes the scores 1, 1, 2 and 3.
test('the Aum Shinrikyo matrix gives its published scores', () => {
  const rows = rankRows(
    boardOf({
      'Criminal group': '- - - +',
      'Political movement': '- - + +',
      'Terrorist group': '0 - 0 +',
      Cult: '- + 0 +',
    }),
  );
  expect(
    rows.map(({ hypothesis, tally }) => [hypothesis.title, tally.refutation, tally.support]),
  ).toEqual([
    ['Cult', 1, 2],
    ['Terrorist group', 1, 1],
    ['Political movement', 2, 2],
    ['Criminal group', 3, 1],
  ]);
});

test('equal scores share a rank and sort as a person reads them', () => {
  const board = boardOf({ Zebra: '+', H10: '+', last: '-', H2: '+', Émile: '+', apple: '+' });
  expect(titles(board)).toEqual(['apple', 'Émile', 'H2', 'H10', 'Zebra', 'last']);
  expect(rankRows(board).map(({ rank }) => rank)).toEqual([1, 1, 1, 1, 1, 6]);
  expect(rankRows(board).map(({ tied }) => tied)).toEqual([true, true, true, true, true, false]);
});

test('equal titles keep the order in which they were added', () => {
  const board = boardOf({ b: '', B: '' });
  expect(titles({ ...board, hypotheses: [...board.hypotheses].reverse() })).toEqual(['b', 'B']);
});

test('a ruled-out row goes last, with no rank, and cannot lead', () => {
  const open = boardOf({ Best: '++', Worst: '--' });
  const board = ruleOut(open, open.hypotheses[0].id, ARGUMENT, NOW);
  expect(rankRows(board).map(({ hypothesis, rank }) => [hypothesis.title, rank])).toEqual([
    ['Worst', 1],
    ['Best', undefined],
  ]);
  expect(firstPlaced(board).map(({ title }) => title)).toEqual(['Worst']);
});

test('there is no leader until something is rated; then an unrated row can lead', () => {
  expect(firstPlaced(boardOf({ A: '.', B: '.' }))).toEqual([]);
  expect(firstPlaced(boardOf({ A: '-', B: '.' })).map(({ title }) => title)).toEqual(['B']);
});

test.each([
  ['++ . .', false],
  ['+ + .', true],
  ['+ ++ 0', true],
  ['+ + -', false],
  ['++ ++ --', false],
])('the bias flag on %s is %s', (row, flagged) => {
  const board = boardOf({ H: row });
  expect(tallyOf(board, board.hypotheses[0]).oneSided).toBe(flagged);
});

test('a rank is one more than the rows that beat it, whatever the stored order', () => {
  const weight = { strongAgainst: 200, against: 100, for: -1, strongFor: -2, neutral: 0, na: 0 };
  const cost = ({ ratings }) =>
    [...ratings].reduce((sum, _, at) => sum + weight[ratingAt(ratings, at)?.value ?? 'na'], 0);
  fc.assert(
    fc.property(anyBoard, (board) => {
      const rows = rankRows(board);
      const costs = rows.map(({ hypothesis }) => cost(hypothesis));
      expect(costs).toEqual(board.hypotheses.map(cost).sort((a, b) => a - b));
      expect(rows.map(({ rank }) => rank)).toEqual(costs.map((each) => costs.indexOf(each) + 1));
      expect(rankRows({ ...board, hypotheses: [...board.hypotheses].reverse() })).toEqual(rows);
    }),
  );
});
