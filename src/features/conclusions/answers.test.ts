import { ARGUMENT, boardOf, NOW } from '@test/builders';

import { editEvidence } from '@/features/domain/evidence';
import { deleteHypothesis, ruleOut } from '@/features/domain/hypotheses';
import type { Board } from '@/features/domain/schema';

import { stepProblems, stepToShow, warningKey, type Answers } from './answers';

const board = boardOf({ A: '+ +', B: '- 0', C: '0 0' });
const [a, b] = [board.hypotheses[0]!, board.hypotheses[1]!];
const finished: Answers = {
  step: 3,
  hypothesisId: a.id,
  preMortem: ARGUMENT,
  confidence: 0,
  checkInDate: '2026-06-08',
};

function falsified(before: Board, column: number): Board {
  return editEvidence(before, board.evidence[column]!.id, { falsifiesHypothesisIds: [a.id, b.id] });
}

function resumesAt(changed: Board, answers: Answers): number {
  return stepToShow(stepProblems(changed, answers, '2026-06-01'), answers);
}

test('a confidence of 0 is an answer, and a date kept overnight can fall out of range', () => {
  expect(stepProblems(board, finished, '2026-06-01').filter(Boolean)).toEqual([]);
  expect(stepProblems(board, finished, '2026-06-02')[3]).toMatch(/check-in date/);
});

test('kept answers resume at the first step that no longer holds', () => {
  expect(resumesAt(board, finished)).toBe(3);
  expect(resumesAt(deleteHypothesis(board, a.id), finished)).toBe(0);
  expect(resumesAt(ruleOut(board, a.id, ARGUMENT, NOW), finished)).toBe(0);
  expect(resumesAt(falsified(board, 0), finished)).toBe(1);
  expect(resumesAt(board, { ...finished, preMortem: '👍'.repeat(15) })).toBe(2);
});

test('confirming a falsifier covers neither another choice nor later evidence', () => {
  const once = falsified(board, 0);
  const confirmed = { ...finished, confirmed: warningKey(once, a) };
  expect(resumesAt(once, confirmed)).toBe(3);
  expect(resumesAt(once, { ...confirmed, hypothesisId: b.id })).toBe(1);
  expect(resumesAt(falsified(once, 1), confirmed)).toBe(1);
});
