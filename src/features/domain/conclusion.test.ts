import { ARGUMENT, boardOf, concluded, NOW } from '@test/builders';

import { addDays, dayOf } from '@/utils/days';

import { setBayesMode, statusOf } from './board';
import { conclude, concludeProblem, postpone, reopen, resolve } from './conclusion';
import { editEvidence } from './evidence';
import { ruleOut } from './hypotheses';
import { dueBoards, summarise } from './summary';

const board = boardOf({ Gutter: '+', Pipe: '-' });
const [gutter, pipe] = board.hypotheses.map(({ id }) => id);
const inDays = (count) => addDays(dayOf(NOW), count);
const input = { hypothesisId: pipe, preMortem: ARGUMENT, confidence: 0, checkInDate: inDays(7) };

describe('concluding', () => {
  test('needs two hypotheses, ruled out or not, and one rating', () => {
    expect(concludeProblem(boardOf({ A: '+' }))).toMatch('two rival');
    expect(concludeProblem(boardOf({ A: '.', B: '.' }))).toMatch('Rate at least one');
    expect(concludeProblem(ruleOut(board, pipe, ARGUMENT, NOW))).toBeUndefined();
  });

  test('may go against the rank, but not to a ruled-out hypothesis', () => {
    expect(statusOf(conclude(board, input, NOW))).toBe('concluded');
    expect(() => conclude(ruleOut(board, pipe, ARGUMENT, NOW), input, NOW)).toThrow('ruled-out');
  });

  test('needs confirming when the falsifier was observed', () => {
    const refuted = editEvidence(board, board.evidence[0].id, { falsifiesHypothesisIds: [pipe] });
    expect(() => conclude(refuted, input, NOW)).toThrow('falsifier was observed');
    expect(statusOf(conclude(refuted, { ...input, despiteFalsifier: true }, NOW))).toBe(
      'concluded',
    );
  });

  test.each([
    [{ confidence: 101 }, '0 to 100'],
    [{ confidence: 50.5 }, '0 to 100'],
    [{ preMortem: 'Short' }, '25 more characters'],
    [{ checkInDate: inDays(3) }, '7 to 365 days'],
    [{ checkInDate: inDays(400) }, '7 to 365 days'],
  ])('refuses %j', (wrong, message) => {
    expect(() => conclude(board, { ...input, ...wrong }, NOW)).toThrow(message);
  });
});

describe('after concluding', () => {
  const awaiting = concluded(board, { confidence: 70 });

  test('reopening drops the conclusion, keeps the pre-mortem and follows the Bayes setting', () => {
    expect(setBayesMode(awaiting, true).bayesMode).toBe(false);
    expect(reopen(awaiting, true)).toEqual({ ...board, bayesMode: true, lastPreMortem: ARGUMENT });
  });

  test('postponing keeps the first date and the confidence', () => {
    expect(postpone(postpone(awaiting, inDays(60), NOW), inDays(90), NOW).conclusion).toMatchObject(
      {
        checkInDate: inDays(90),
        firstCheckInDate: inDays(30),
        confidence: 70,
      },
    );
    expect(() => postpone(awaiting, inDays(6), NOW)).toThrow('7 to 365 days');
  });

  test('a resolved board can only have its outcome corrected', () => {
    const wrong = resolve(awaiting, { outcome: 'wrong', trueHypothesis: pipe }, NOW);
    expect(() => reopen(wrong, false)).toThrow('resolved');
    expect(() => postpone(wrong, inDays(30), NOW)).toThrow('resolved');
    expect(() => resolve(wrong, { outcome: 'wrong', trueHypothesis: gutter }, NOW)).toThrow('both');
    expect(
      resolve(wrong, { outcome: 'right', trueHypothesis: pipe }, new Date()).conclusion,
    ).toEqual({
      ...wrong.conclusion,
      outcome: 'right',
      trueHypothesis: undefined,
    });
  });
});

describe('summaries', () => {
  test('name the leader, a tie, or the choice that the user made', () => {
    expect(summarise(board)).toMatchObject({ leader: 'Gutter', tied: false });
    expect(summarise(boardOf({ A: '+', B: '+' }))).toMatchObject({ leader: undefined, tied: true });
    expect(summarise(boardOf({ A: '.', B: '.' }))).toMatchObject({
      leader: undefined,
      tied: false,
    });
    expect(summarise(conclude(board, input, NOW)).leader).toBe('Pipe');
  });

  test('list what is due, the longest overdue first', () => {
    const [late, early] = [concluded(board), conclude(board, input, NOW)].map(summarise);
    const done = summarise(concluded(board, { outcome: 'right' }));
    expect(dueBoards([late, done, early, summarise(board)], inDays(30))).toEqual([early, late]);
    expect(dueBoards([late, early], inDays(29))).toEqual([early]);
  });
});
