/** @jest-environment ./test/timeZoneEnvironment.js */
import fc from 'fast-check';

import { addDays, dateOf, dayOf } from '@/utils/days';

import { checkInDateProblem, isDue, isOverdue } from './checkInDates';

declare const setTimeZone: (zone: string) => void;

// Santiago and Havana change their clocks at midnight, and Lord Howe by half an hour.
const ZONES = [
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Pacific/Pago_Pago',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

test('late in a New York evening the range still runs from the local day', () => {
  setTimeZone('America/New_York');
  const today = dayOf(new Date('2026-03-02T04:30:00Z'));
  expect(checkInDateProblem('2026-03-08', today)).toBeUndefined();
  expect(checkInDateProblem('2027-03-01', today)).toBeUndefined();
  for (const refused of ['2026-03-07', '2027-03-02', '2026-04-31', '2026-4-1', '']) {
    expect(checkInDateProblem(refused, today)).toMatch('from 8 Mar 2026 to 1 Mar 2027');
  }
});

test.each(ZONES)('in %s a day is the local one, and the range is 7 to 365 of them', (timeZone) => {
  setTimeZone(timeZone);
  const local = new Intl.DateTimeFormat('sv', { timeZone });
  const later = (day, count) =>
    new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10);
  const instants = fc.date({ min: new Date(2024, 0), max: new Date(2031, 0), noInvalidDate: true });
  fc.assert(
    fc.property(instants, (instant) => {
      const today = dayOf(instant);
      expect(today).toBe(local.format(instant));
      const accepted = [6, 7, 365, 366].map(
        (count) => !checkInDateProblem(later(today, count), today),
      );
      expect(accepted).toEqual([false, true, true, false]);
    }),
  );
  for (let count = 0; count < 366; count++) {
    const day = later('2026-01-01', count);
    expect([dayOf(dateOf(day)), addDays(day, 1)]).toEqual([day, later(day, 1)]);
  }
});

test('a board is due from its check-in day until it has an outcome', () => {
  const checkInDate = '2026-09-01';
  expect(isDue({ checkInDate }, '2026-08-31')).toBe(false);
  expect(isDue({ checkInDate }, '2026-09-01')).toBe(true);
  expect(isDue({ checkInDate, outcome: 'unclear' }, '2026-09-02')).toBe(false);
});

test('it is overdue only from the day after', () => {
  const days = ['2026-08-31', '2026-09-01', '2026-09-02'];
  expect(days.map((day) => isOverdue({ checkInDate: '2026-09-01' }, day))).toEqual([
    false,
    false,
    true,
  ]);
});
