import type { BoardSummary } from '@/features/domain/summary';
import type { ExportRecord, Settings } from '@/features/store/repository/settingsSchema';
import { addDays, dateOf, type Day } from '@/utils/days';

const PATIENCE_DAYS = 30;

/** The names under which the two offers are dismissed. */
export const OFFERS = { regular: 'export', firstConclusion: 'export:conclusion' };

export function hasConclusion(summaries: BoardSummary[]): boolean {
  return summaries.some(({ status }) => status !== 'open');
}

/** Every change restamps its board, so it moves this sum whatever the clock says. */
function checksumOf(summaries: BoardSummary[]): number {
  // The remainder keeps the sum of 10,000 of them exact.
  return summaries.reduce((sum, { updatedAt }) => sum + (Date.parse(updatedAt) % 1e11), 0);
}

export function exportRecordOf(summaries: BoardSummary[], at: string): ExportRecord {
  return { at, checksum: checksumOf(summaries), hadConclusion: hasConclusion(summaries) };
}

/** Whether to offer an export: after the first conclusion, and when changes have waited 30 days. */
export function isExportDue(
  summaries: BoardSummary[],
  { keptExport, dismissed }: Pick<Settings, 'keptExport' | 'dismissed'>,
  today: Day,
): boolean {
  if (summaries.length === 0) return false;
  const offeredForConclusion = keptExport?.hadConclusion || dismissed[OFFERS.firstConclusion];
  if (!offeredForConclusion && hasConclusion(summaries)) return true;

  const startOf = (days: number): string => dateOf(addDays(today, days)).toISOString();
  const [from, until] = [startOf(1 - PATIENCE_DAYS), startOf(1)];
  // A time in the future came from a wrong clock, and may be any age.
  const isRecent = (instant: string = ''): boolean => from <= instant && instant < until;
  if (isRecent(dismissed[OFFERS.regular])) return false;
  if (!keptExport) return !summaries.every(({ updatedAt }) => isRecent(updatedAt));
  // A board keeps only its latest change, so the wait is counted from the export.
  return !isRecent(keptExport.at) && keptExport.checksum !== checksumOf(summaries);
}
