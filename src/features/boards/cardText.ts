import { isDue } from '@/features/domain/checkInDates';
import type { BoardSummary } from '@/features/domain/summary';
import { OUTCOME_LABELS, STATUS_LABELS } from '@/features/vocabulary/labels';
import { addDays, dayOf, formatDay, type Day } from '@/utils/days';

export function leaderText({ leader, tied }: BoardSummary): string {
  return leader ?? (tied ? 'Tied' : 'No leader yet');
}

export function statusText({ status, forecast }: BoardSummary, today: Day): string {
  const label = STATUS_LABELS[status];
  if (!forecast) return label;
  if (forecast.outcome) return `${label} · ${OUTCOME_LABELS[forecast.outcome]}`;
  return `${label} · ${forecast.confidence}%${isDue(forecast, today) ? ' · due' : ''}`;
}

export function updatedText({ updatedAt }: BoardSummary, today: Day): string {
  const day = dayOf(new Date(updatedAt));
  if (day === today) return 'Updated today';
  return `Updated ${day === addDays(today, -1) ? 'yesterday' : formatDay(day, today)}`;
}
