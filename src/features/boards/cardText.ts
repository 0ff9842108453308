import type { BoardSummary } from '@/features/domain/summary';
import { describeCheckIn } from '@/features/vocabulary/describeCheckIn';
import { OUTCOME_LABELS, STATUS_LABELS } from '@/features/vocabulary/labels';
import { addDays, dayOf, formatDay, type Day } from '@/utils/days';
import { plural } from '@/utils/text';

export function leaderText({ leader, tied, toReview }: BoardSummary): string {
  if (toReview) return `${plural(toReview, 'suggestion')} to review`;
  return leader ?? (tied ? 'Tied' : 'No leader yet');
}

export function statusText({ status, forecast }: BoardSummary): string {
  const label = STATUS_LABELS[status];
  if (!forecast) return label;
  if (forecast.outcome) return `${label} · ${OUTCOME_LABELS[forecast.outcome]}`;
  return `${label} · ${forecast.confidence}%`;
}

export function checkInText({ forecast }: BoardSummary, today: Day): string | undefined {
  return forecast && !forecast.outcome ? describeCheckIn(forecast, today) : undefined;
}

export function updatedText({ updatedAt }: BoardSummary, today: Day): string {
  const day = dayOf(new Date(updatedAt));
  if (day === today) return 'Updated today';
  return `Updated ${day === addDays(today, -1) ? 'yesterday' : formatDay(day, today)}`;
}
