import type { BoardSummary } from '@/features/domain/summary';
import type { ExportRecord, Settings } from '@/features/store/repository/settingsSchema';
import type { JournalState } from '@/features/store/state';
import { addDays, dateOf, type Day } from '@/utils/days';
import { hashOf } from '@/utils/hash';

const PATIENCE_DAYS = 30;

/** The names under which the two offers are dismissed. */
export const OFFERS = { regular: 'export', firstConclusion: 'export:conclusion' };

export function hasConclusion(summaries: BoardSummary[]): boolean {
  return summaries.some(({ status }) => status !== 'open');
}

type Contents = Pick<JournalState, 'summaries' | 'templates'>;

/** Every change restamps its board, so it moves this sum whatever the clock says. */
function checksumOf({ summaries, templates }: Contents): number {
  // The remainder keeps the sum of 10,000 of them exact.
  const stamps = summaries.reduce((sum, { updatedAt }) => sum + (Date.parse(updatedAt) % 1e11), 0);
  const written = templates.map(({ name, hypotheses }) => [
    name,
    hypotheses.map(({ title, falsifier }) => [title, falsifier]),
  ]);
  return stamps + hashOf(JSON.stringify(written));
}

export function exportRecordOf(contents: Contents, at: string): ExportRecord {
  return { at, checksum: checksumOf(contents), hadConclusion: hasConclusion(contents.summaries) };
}

/** Whether to offer an export: after the first conclusion, and when changes have waited 30 days. */
export function isExportDue(
  contents: Contents,
  { lastExportAt, keptExport, dismissed }: Settings,
  today: Day,
): boolean {
  const { summaries, templates } = contents;
  if (summaries.length + templates.length === 0) return false;
  const offeredForConclusion = keptExport?.hadConclusion || dismissed[OFFERS.firstConclusion];
  if (!offeredForConclusion && hasConclusion(summaries)) return true;

  const startOf = (days: number): string => dateOf(addDays(today, days)).toISOString();
  const [from, until] = [startOf(1 - PATIENCE_DAYS), startOf(1)];
  // A time in the future came from a wrong clock, and may be any age.
  const isRecent = (instant: string = ''): boolean => from <= instant && instant < until;
  if (isRecent(dismissed[OFFERS.regular])) return false;
  // A board keeps only its latest change, so the wait is counted from any export too.
  if (keptExport) return !isRecent(keptExport.at) && keptExport.checksum !== checksumOf(contents);
  // With no export, each has waited since it was made, however lately it was edited.
  return (
    [...summaries, ...templates].some(({ createdAt }) => !isRecent(createdAt)) ||
    (lastExportAt !== undefined && !isRecent(lastExportAt))
  );
}
