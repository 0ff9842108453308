import { addDays as addDaysToDate } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

export function dayOf(instant: Date): Day {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The day's first local instant. `new Date(day)` would read it as UTC. */
export function dateOf(day: Day): Date {
  return parseISO(day);
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(dateOf(text));
}

export function compareDays(a: Day, b: Day): number {
  return Number(a > b) - Number(a < b);
}

export function addDays(day: Day, count: number): Day {
  return dayOf(addDaysToDate(dateOf(day), count));
}

// date-fns's `format` would bring its whole locale and parser of patterns for these twelve words.
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "6 Oct 2026", or "6 Oct" when `today` is given and falls in the same year. */
export function formatDay(day: Day, today?: Day): string {
  const [year = '', month, date] = day.split('-');
  const short = `${Number(date)} ${MONTHS[Number(month) - 1]}`;
  return today?.startsWith(year) ? short : `${short} ${year}`;
}

/** The local day on which an ISO instant falls, as `formatDay` writes it. */
export function formatDayOf(instant: string, today?: Day): string {
  return formatDay(dayOf(new Date(instant)), today);
}
