import { ARGUMENT, boardOf, NOW, testId } from '@test/builders';
import { called, checkedIn } from '@test/forecasts';

import { formatBrier } from './brier';
import { scoredDecisions } from './calibration';
import { reopen } from './conclusion';
import { setEvidenceAside } from './evidence';
import { firstCallOf, followsMatrix, objectionsTo } from './hindsight';
import { addHypotheses, deleteHypothesis, ruleOut } from './hypotheses';
import { firstCalls, lessonsOf } from './lessons';
import type { Board, Outcome } from './schema';
import { summarise } from './summary';

const ROWS = { A: '+ +', B: '- 0', C: '-- -' };
const finding = boardOf(ROWS);
const choice = boardOf(ROWS, { kind: 'choice' });
const decisionsOf = (...boards: Board[]) => scoredDecisions(boards.map(summarise));
const firstOnA = (board: Board, last: string) =>
  called(board, [
    ['A', 80],
    [last, 70],
  ]);

test('80% on A, reopened, 70% on B, Right scores 0.09, and 0.64 for first calls', () => {
  const decisions = decisionsOf(checkedIn(firstOnA(finding, 'B'), 'right'));
  expect([formatBrier(decisions), formatBrier(firstCalls(decisions))]).toEqual(['0.09', '0.64']);
});

test.each<[string, Outcome, string | undefined, boolean | undefined, boolean | undefined]>([
  ['A', 'right', undefined, true, true],
  ['A', 'wrong', undefined, false, false],
  ['A', 'unclear', undefined, undefined, undefined],
  ['B', 'right', undefined, false, undefined],
  ['B', 'wrong', undefined, undefined, undefined],
  ['B', 'wrong', 'A', true, undefined],
  ['B', 'wrong', 'C', false, undefined],
  ['B', 'wrong', 'none', false, undefined],
  ['B', 'unclear', undefined, undefined, undefined],
])(
  'first A, then %s, %s with the truth %s: the first call is %s, and on a choice %s',
  (last, outcome, truth, ...expected) => {
    const settled = [finding, choice].map((board) =>
      checkedIn(firstOnA(board, last), outcome, truth),
    );
    expect(settled.map((board) => firstCallOf(board)?.hit)).toEqual(expected);
  },
);

test('a first call whose hypothesis was deleted is not settled by "None of these"', () => {
  const without = deleteHypothesis(
    reopen(called(finding, [['A', 80]]), NOW),
    finding.hypotheses[0]!.id,
  );
  const onB = called(without, [['B', 70]]);
  expect(firstCallOf(checkedIn(onB, 'wrong', 'none'))?.hit).toBeUndefined();
  expect(firstCallOf(checkedIn(onB, 'right'))?.hit).toBe(false);

  const retyped = called(addHypotheses(without, [{ title: 'A' }], testId), [['A', 70]]);
  expect(firstCallOf(checkedIn(retyped, 'right'))?.hit).toBe(true);
});

test('a board that was never reopened has its only call as its first', () => {
  const plain = checkedIn(called(finding, [['A', 60]]), 'right');
  const unsettled = checkedIn(firstOnA(finding, 'B'), 'wrong');
  expect(firstCalls(decisionsOf(plain, unsettled))).toMatchObject([{ confidence: 60, hit: true }]);
});

test('a call follows the leader or overrides it, and does neither where there is none', () => {
  const guessed = boardOf({ A: '+', B: '-' }, { suggested: [[true], [true]] });
  const onA = [finding, boardOf({ A: '-', B: '+' }), boardOf({ A: '+', B: '+' }), guessed].map(
    (board) => followsMatrix(called(board, [['A', 70]])),
  );
  expect(onA).toEqual([true, false, undefined, undefined]);
});

test('misses come surest first, and say where the truth lay', () => {
  const doubted = ruleOut(finding, finding.hypotheses[2]!.id, ARGUMENT, NOW);
  const lessons = lessonsOf(
    decisionsOf(
      checkedIn(called(doubted, [['A', 60]]), 'wrong', 'C'),
      checkedIn(called(doubted, [['B', 95]]), 'wrong', 'none'),
      checkedIn(called(doubted, [['B', 75]]), 'wrong', 'A'),
      checkedIn(called(doubted, [['B', 55]]), 'wrong'),
      checkedIn(called(doubted, [['A', 99]]), 'right'),
      checkedIn(called(doubted, [['B', 85]]), 'unclear'),
    ),
  );
  const confidences = Object.entries(lessons).map(([name, list]) => [
    name,
    list.map(({ confidence }) => confidence),
  ]);
  expect(Object.fromEntries(confidences)).toEqual({
    followed: expect.arrayContaining([60, 99]),
    overrode: expect.arrayContaining([75, 95]),
    misses: [95, 75, 60, 55],
    wrong: expect.arrayContaining([95, 75, 60, 55]),
    offBoard: [95],
    ruledOut: [60],
    passedOver: [75],
    unexplained: [55],
    revised: [],
  });
});

test('a long shot is a miss when it comes true, and not when it fails', () => {
  const { misses, offBoard } = lessonsOf(
    decisionsOf(
      checkedIn(called(finding, [['A', 20]]), 'wrong', 'none'),
      checkedIn(called(finding, [['A', 10]]), 'right'),
      checkedIn(called(finding, [['A', 50]]), 'wrong'),
      checkedIn(called(finding, [['A', 50]]), 'right'),
      checkedIn(called(finding, [['A', 80]]), 'wrong'),
    ),
  );
  expect(misses).toMatchObject([
    { confidence: 10 },
    { confidence: 80 },
    { confidence: 50, hit: false },
  ]);
  expect(offBoard).toMatchObject([{ confidence: 20 }]);
});

test('what counted against a hypothesis comes strongest first, without what was set aside', () => {
  const board = boardOf({ A: '- + -- -- .' });
  const objections = objectionsTo(
    setEvidenceAside(board, board.evidence[3]!.id, true),
    board.hypotheses[0]!,
  );
  expect(objections.map(({ evidence }) => evidence.title)).toEqual(['E3', 'E1']);
});
