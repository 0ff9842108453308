import { addDays, formatDay, isDay, type Day } from '@/utils/days';

import type { Conclusion } from './schema';

export function checkInRange(today: Day): { earliest: Day; latest: Day } {
  return { earliest: addDays(today, 7), latest: addDays(today, 365) };
}

/** For a date being chosen now. A stored or imported date is never held to the range. */
export function checkInDateProblem(date: string, today: Day): string | undefined {
  const { earliest, latest } = checkInRange(today);
  if (isDay(date) && date >= earliest && date <= latest) return undefined;
  return `Choose a date from ${formatDay(earliest)} to ${formatDay(latest)}: 7 to 365 days from today.`;
}

export function isDue(
  conclusion: Pick<Conclusion, 'checkInDate' | 'outcome'> | undefined,
  today: Day,
): boolean {
  return conclusion !== undefined && !conclusion.outcome && conclusion.checkInDate <= today;
}
