import { boardOf, concluded, NOW } from '@test/builders';
import { callsAt, resolvedBoards } from '@test/forecasts';

import { scoredDecisions } from '@/features/domain/calibration';
import { postpone, resolve } from '@/features/domain/conclusion';
import { summarise } from '@/features/domain/summary';
import { dayOf } from '@/utils/days';

import { decisionsIn } from './periods';
import { headline, leftOut, verdictSentence } from './sentences';

test('one decision is not called an average', () => {
  expect(headline(callsAt(70, 1, 0))).toBe('You were 70% sure, and it turned out false.');
});

test.each([
  [/too early to tell/, callsAt(80, 5, 4)],
  [/no gap stands out/, callsAt(80, 10, 8)],
  [/chance could still explain/, callsAt(80, 10, 6)],
  [/been overconfident, .* explain\.$/, callsAt(90, 20, 10)],
  [
    /chance could still explain.* sure of the opposite/,
    [...callsAt(30, 50, 5), ...callsAt(70, 50, 25)],
  ],
  [/been underconfident/, callsAt(55, 30, 30)],
  [/been overconfident.* sure of the opposite/, callsAt(10, 20, 10)],
])('the sentence is only as strong as the data: %s', (wording, calls) => {
  expect(verdictSentence(calls, true)).toMatch(wording);
});

test('a part of the record gets no verdict', () => {
  expect(verdictSentence(callsAt(90, 20, 5), false)).not.toMatch(/confident/);
});

test('each unscored forecast is counted once', () => {
  const waiting = concluded(boardOf({ A: '+', B: '-' }));
  const postponed = postpone(waiting, '2026-12-01', NOW);
  const boards = [
    waiting,
    postpone(waiting, '2026-07-15', NOW),
    postponed,
    resolve(postponed, { outcome: 'unclear' }, NOW),
    resolve(postponed, { outcome: 'right' }, NOW),
  ];
  expect(leftOut(boards.map(summarise), '2026-08-01')).toBe(
    'Not scored: 1 unclear, 2 overdue, 1 postponed.',
  );
  expect(leftOut([summarise(waiting)], '2026-06-02')).toBeUndefined();
});

test('periods go by the day of the check-in', () => {
  const record = scoredDecisions(resolvedBoards(callsAt(70, 400, 280)).map(summarise));
  const today = dayOf(NOW);
  expect(decisionsIn('all', record, today)).toHaveLength(400);
  expect(decisionsIn('year', record, today)[0]?.board.title).toBe('Call 35');
  expect(decisionsIn('recent', record, today)[0]?.board.title).toBe('Call 381');
  expect(decisionsIn('year', record, '2028-01-01')).toEqual([]);
});
