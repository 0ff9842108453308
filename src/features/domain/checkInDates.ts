import { addDays, formatDay, isDay, type Day } from '@/utils/days';

import type { Conclusion } from './schema';

export interface DayRange {
  earliest: Day;
  latest: Day;
}

export function checkInRange(today: Day): DayRange {
  return { earliest: addDays(today, 7), latest: addDays(today, 365) };
}

/** For a date being chosen now. A stored or imported date is never held to the range. */
export function checkInDateProblem(date: string, today: Day): string | undefined {
  const { earliest, latest } = checkInRange(today);
  if (isDay(date) && date >= earliest && date <= latest) return undefined;
  return `Choose a date from ${formatDay(earliest)} to ${formatDay(latest)}: 7 to 365 days from today.`;
}

/** Where "Ask me later" can move a check-in that is set for `current`, if anywhere. */
export function laterRange(today: Day, current: Day): DayRange | undefined {
  const { earliest, latest } = checkInRange(today);
  if (current >= latest) return undefined;
  return { earliest: current < earliest ? earliest : addDays(current, 1), latest };
}

export const NO_LATER_DATE = 'It is already a year away, the furthest it can be.';

export function laterDateProblem(date: string, today: Day, current: Day): string | undefined {
  if (current < checkInRange(today).earliest) return checkInDateProblem(date, today);
  const range = laterRange(today, current);
  if (!range) return NO_LATER_DATE;
  if (isDay(date) && date >= range.earliest && date <= range.latest) return undefined;
  return `Choose a date after ${formatDay(current)}, up to ${formatDay(range.latest)}.`;
}

type CheckIn = Pick<Conclusion, 'checkInDate' | 'outcome'>;

export function isDue(checkIn: CheckIn | undefined, today: Day): boolean {
  return checkIn !== undefined && !checkIn.outcome && checkIn.checkInDate <= today;
}

/** From the day after its date. */
export function isOverdue(checkIn: CheckIn | undefined, today: Day): boolean {
  return isDue(checkIn, today) && checkIn?.checkInDate !== today;
}
