import { ARGUMENT, boardOf, concluded, daysAfter, NOW, testId } from '@test/builders';

import { addDays, dayOf } from '@/utils/days';

import { statusOf } from './board';
import { conclude, concludeProblem, postpone, reopen, resolve } from './conclusion';
import { editEvidence, setEvidenceAside } from './evidence';
import { addHypotheses, deleteHypothesis, ruleOut } from './hypotheses';
import { MAX_EARLIER_CALLS } from './limits';
import { boardSchema } from './schema';
import { dueBoards, summarise } from './summary';

const board = boardOf({ Gutter: '+', Pipe: '-' });
const [gutter, pipe] = board.hypotheses.map(({ id }) => id);
const addRival = (each) => addHypotheses(each, [{ title: 'Roof' }], testId);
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

  test('counts no rating that is set aside, but still heeds a falsifier that is', () => {
    const aside = (each) => setEvidenceAside(each, each.evidence[0].id, true);
    expect(concludeProblem(aside(board))).toMatch('that is not set aside');
    const evidence = [{ title: 'A rumour', falsifies: [0] }, { title: 'A fact' }];
    const doubted = aside(boardOf({ A: '-- +', B: '0 0' }, { evidence }));
    const onA = { ...input, hypothesisId: doubted.hypotheses[0].id };
    expect(() => conclude(doubted, onA, NOW)).toThrow('falsifier was observed');
  });

  test('records the Bayes setting of the day', () => {
    expect(conclude(board, { ...input, bayesMode: true }, NOW).bayesMode).toBe(true);
    expect(conclude({ ...board, bayesMode: true }, input, NOW).bayesMode).toBe(false);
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

  test('reopening deletes the conclusion and keeps every call, oldest first', () => {
    const stated = { ...input, confidence: 80, rightIf: 'The wall dries.', reason: 'It drips.' };
    const once = reopen(conclude(board, stated, NOW), daysAfter(NOW, 2), ' The meter moved. ');
    expect(statusOf(once)).toBe('open');
    expect(once.earlierCalls).toEqual([
      {
        ...stated,
        hypothesisTitle: 'Pipe',
        concludedAt: NOW.toISOString(),
        reopenedAt: daysAfter(NOW, 2).toISOString(),
        reopenNote: 'The meter moved.',
      },
    ]);
    const twice = reopen(concluded(deleteHypothesis(addRival(once), pipe)), NOW);
    expect(twice.earlierCalls.map((call) => call.hypothesisTitle)).toEqual(['Pipe', 'Gutter']);
    expect(boardSchema.parse(twice)).toEqual(twice);
  });

  test('a full history refuses another Reopen, and the board can still be checked in', () => {
    let full = awaiting;
    for (let count = 0; count < MAX_EARLIER_CALLS; count++) full = concluded(reopen(full, NOW));
    expect(() => reopen(full, NOW)).toThrow('at most 50 earlier calls');
    expect(resolve(full, { outcome: 'right' }, NOW).earlierCalls).toHaveLength(50);
  });

  test('postponing only ever moves the date later', () => {
    for (const refused of [7, 30, 366]) {
      expect(() => postpone(awaiting, inDays(refused), NOW)).toThrow('a date after 1 Jul 2026');
    }
    expect(postpone(awaiting, inDays(31), NOW).conclusion.checkInDate).toBe(inDays(31));
    const inAYear = postpone(awaiting, inDays(365), NOW);
    expect(() => postpone(inAYear, inDays(7), NOW)).toThrow('already a year');
  });

  test('postponing keeps the first date and the confidence', () => {
    expect(postpone(postpone(awaiting, inDays(60), NOW), inDays(90), NOW).conclusion).toMatchObject(
      {
        checkInDate: inDays(90),
        firstCheckInDate: inDays(30),
        confidence: 70,
      },
    );
    expect(() => postpone(awaiting, inDays(36), daysAfter(NOW, 30))).toThrow('7 to 365 days');
  });

  test('a resolved board can only have its outcome corrected', () => {
    const wrong = resolve(awaiting, { outcome: 'wrong', trueHypothesis: pipe }, NOW);
    expect(() => reopen(wrong, NOW)).toThrow('resolved');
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
