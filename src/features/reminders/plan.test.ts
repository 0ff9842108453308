/** @jest-environment ./test/timeZoneEnvironment.js */
import { boardOf, concluded } from '@test/builders';

import { summarise } from '@/features/domain/summary';

import { planReminders } from './plan';

declare const setTimeZone: (zone: string) => void;

function dueOn(checkInDate: string) {
  const board = concluded(boardOf({ A: '+', B: '-' }));
  return [summarise({ ...board, conclusion: { ...board.conclusion!, checkInDate } })];
}

test.each([
  ['America/New_York', '2026-03-07', '2026-03-07T09:00:00-05:00'],
  ['America/New_York', '2026-03-08', '2026-03-08T09:00:00-04:00'],
  ['America/Santiago', '2026-09-06', '2026-09-06T09:00:00-03:00'],
  ['Pacific/Kiritimati', '2026-03-08', '2026-03-08T09:00:00+14:00'],
])('in %s, a reminder for %s fires at 09:00 on the clock there', (zone, day, instant) => {
  setTimeZone(zone);
  const firesAt = Date.parse(instant);
  expect(planReminders(dueOn(day), firesAt - 1)).toMatchObject({
    upcoming: [{ firesAt }],
    fired: [],
  });
  expect(planReminders(dueOn(day), firesAt)).toMatchObject({ upcoming: [], fired: [{ firesAt }] });
});
