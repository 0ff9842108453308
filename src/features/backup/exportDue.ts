import type { BoardSummary } from '@/features/domain/summary';
import { addDays, dayOf, type Day } from '@/utils/days';

const PATIENCE_DAYS = 30;

function earliest(instants: string[]): string | undefined {
  return instants.reduce<string | undefined>((a, b) => (a && a < b ? a : b), undefined);
}

/** Whether to offer an export: after the first conclusion, and when changes have waited 30 days. */
export function isExportDue(
  summaries: BoardSummary[],
  { exportedAt = '', dismissedAt = '' }: { exportedAt?: string; dismissedAt?: string },
  today: Day,
): boolean {
  const firstConclusion = earliest(
    summaries.flatMap(({ forecast }) => forecast?.concludedAt ?? []),
  );
  if (firstConclusion && firstConclusion > exportedAt && firstConclusion > dismissedAt) return true;

  const oldestChange = earliest(
    summaries.map(({ updatedAt }) => updatedAt).filter((at) => at > exportedAt),
  );
  if (!oldestChange) return false;
  const isLongAgo = (instant: string): boolean =>
    addDays(dayOf(new Date(instant)), PATIENCE_DAYS) <= today;
  // A board keeps only its latest change, so the wait is counted from the last export.
  return isLongAgo(exportedAt || oldestChange) && (!dismissedAt || isLongAgo(dismissedAt));
}
