import { ARGUMENT, boardOf, NOW } from '@test/builders';
import { called } from '@test/forecasts';

import { conclude, reopen } from '@/features/domain/conclusion';
import { editEvidence } from '@/features/domain/evidence';
import { deleteHypothesis, editHypothesis, ruleOut } from '@/features/domain/hypotheses';
import type { Board } from '@/features/domain/schema';

import {
  choosing,
  earlierPreMortem,
  NO_ANSWERS,
  stepProblems,
  stepToShow,
  warningKey,
  type Answers,
} from './answers';

const board = boardOf({ A: '+ +', B: '- 0', C: '0 0' });
const [a, b] = [board.hypotheses[0]!, board.hypotheses[1]!];
const finished: Answers = {
  ...NO_ANSWERS,
  step: 3,
  hypothesisId: a.id,
  title: 'A',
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
  expect(resumesAt(once, { ...confirmed, hypothesisId: b.id, title: 'B' })).toBe(1);
  expect(resumesAt(falsified(once, 1), confirmed)).toBe(1);
});

test('choosing another unsets the confidence, and offers the pre-mortem without filling it in', () => {
  const onA = { ...finished, confidence: 85, rightIf: 'It rains.', reason: 'It is grey.' };
  expect(choosing(board, onA, a.id)).toBe(onA);
  const onB = choosing(board, onA, b.id);
  expect(onB).toMatchObject({ confidence: undefined, preMortem: '', rightIf: '', reason: '' });
  expect(earlierPreMortem(board, onB)).toEqual({ text: ARGUMENT, about: 'A' });
  expect(choosing(board, onB, a.id)).toEqual({ ...onA, step: 0, confidence: undefined });
});

test('one chosen in place of a deleted hypothesis does not resume past its review', () => {
  const without = deleteHypothesis(board, a.id);
  expect(resumesAt(without, choosing(without, finished, b.id))).toBe(0);
});

test('a rewritten hypothesis is chosen again, and keeps its text but not its confidence', () => {
  const rewritten = editHypothesis(board, a.id, { title: 'Not A' });
  expect(resumesAt(rewritten, finished)).toBe(0);
  const again = choosing(rewritten, finished, a.id);
  expect(again).toMatchObject({ preMortem: ARGUMENT, confidence: undefined, passedOver: [] });
  expect(resumesAt(rewritten, { ...again, step: 3 })).toBe(3);
});

test('after Reopen, only the same hypothesis starts from what was written', () => {
  const written = { preMortem: `${ARGUMENT} Again.`, rightIf: 'It rains.', reason: 'It is grey.' };
  const again = { ...written, hypothesisId: a.id, confidence: 60, checkInDate: '2026-07-01' };
  const reopened = reopen(conclude(reopen(called(board, [['A', 85]]), NOW), again, NOW), NOW);
  expect(choosing(reopened, NO_ANSWERS, a.id)).toEqual({
    ...NO_ANSWERS,
    ...written,
    hypothesisId: a.id,
    title: 'A',
  });

  const onB = choosing(reopened, NO_ANSWERS, b.id);
  expect(onB).toEqual({ ...NO_ANSWERS, hypothesisId: b.id, title: 'B' });
  expect(earlierPreMortem(reopened, onB)).toEqual({ text: written.preMortem, about: 'A' });
});

test('a pre-mortem that format 1 kept without its hypothesis is offered', () => {
  const old = { ...board, lastPreMortem: ARGUMENT };
  const answers = choosing(old, NO_ANSWERS, a.id);
  expect([answers.preMortem, earlierPreMortem(old, answers)]).toEqual(['', { text: ARGUMENT }]);
});
