import { isOverdue } from '@/features/domain/checkInDates';
import type { Conclusion } from '@/features/domain/schema';
import { formatDay, formatDayOf, type Day } from '@/utils/days';

export function describeCheckIn(
  checkIn: Pick<Conclusion, 'checkInDate' | 'resolvedAt'>,
  today: Day,
): string {
  if (checkIn.resolvedAt) return `Checked in ${formatDayOf(checkIn.resolvedAt, today)}`;
  if (checkIn.checkInDate === today) return 'Check-in due today';
  const day = formatDay(checkIn.checkInDate, today);
  return isOverdue(checkIn, today) ? `Check-in overdue: was due ${day}` : `Check-in on ${day}`;
}

export function describeNextCheckIn(checkIn: Pick<Conclusion, 'checkInDate'>, today: Day): string {
  if (checkIn.checkInDate === today) return 'Your next check-in is due today';
  const day = formatDay(checkIn.checkInDate, today);
  return `Your next check-in ${isOverdue(checkIn, today) ? 'was due' : 'is'} on ${day}`;
}
