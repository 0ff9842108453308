import { boardOf, concluded, NOW } from '@test/builders';
import { callsAt, resolvedBoards } from '@test/forecasts';

import { scoredDecisions } from '@/features/domain/calibration';
import { postpone, reopen, resolve } from '@/features/domain/conclusion';
import { summarise } from '@/features/domain/summary';
import { dayOf } from '@/utils/days';

import { decisionsIn } from './periods';
import { cameTrueIn, followingConfidence, followingMoral, leftOut } from './sentences';

test.each([
  [/more often when you followed/, callsAt(70, 22, 17), callsAt(70, 6, 0)],
  [/more often when you overrode/, callsAt(70, 20, 6), callsAt(70, 12, 12)],
  [/Neither way/, callsAt(70, 22, 17), callsAt(70, 6, 2)],
  [/confidence foresaw/, callsAt(80, 20, 16), callsAt(15, 8, 1)],
  [/more often when you followed/, callsAt(80, 22, 17), callsAt(55, 6, 0)],
  [/Too few/, callsAt(70, 100, 100), callsAt(70, 4, 0)],
])('no moral is drawn from a few, or from long shots: %s', (wording, followed, overrode) => {
  expect(followingMoral(followed, overrode)).toMatch(wording);
});

test('long shots that failed are shown with the confidence that they were given', () => {
  expect(followingConfidence(callsAt(80, 20, 16), callsAt(10, 12, 0))).toBe(
    'On average you were 80% sure when you followed it, and 10% sure when you overrode it.',
  );
  expect(followingConfidence([], callsAt(10, 12, 0))).toMatch(
    /were 10% sure when you overrode it.$/,
  );
  expect(followingConfidence([], [])).toBeUndefined();
});

test('a choice works out, where a finding comes true', () => {
  const [found, chose] = [undefined, 'choice' as const].map((kind) =>
    summarise(concluded(boardOf({ A: '+', B: '-' }, { kind }), { outcome: 'right' })),
  );
  const records = [[found], [chose], [found, chose]].map(scoredDecisions);
  expect(records.map(cameTrueIn)).toEqual(['came true', 'worked out', 'came true or worked out']);
});

test('a check-in is due on its day, and overdue from the next', () => {
  const waiting = [summarise(concluded(boardOf({ A: '+', B: '-' })))];
  expect(leftOut(waiting, '2026-07-01')).toBe('Not scored: 1 due today.');
  expect(leftOut(waiting, '2026-07-02')).toBe('Not scored: 1 overdue.');
});

test('each unscored forecast is counted once', () => {
  const waiting = concluded(boardOf({ A: '+', B: '-' }));
  const postponed = postpone(waiting, '2026-12-01', NOW);
  const boards = [
    waiting,
    postpone(waiting, '2026-07-15', NOW),
    postponed,
    reopen(waiting, NOW),
    concluded(reopen(waiting, NOW), { outcome: 'right' }),
    resolve(postponed, { outcome: 'unclear' }, NOW),
    resolve(postponed, { outcome: 'right' }, NOW),
  ];
  expect(leftOut(boards.map(summarise), '2026-08-01')).toBe(
    'Not scored: 1 unclear, 2 overdue, 1 postponed, 1 withdrawn.',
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
