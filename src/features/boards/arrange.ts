import type { BoardStatus } from '@/features/domain/board';
import { dueBoards, type BoardSummary } from '@/features/domain/summary';
import type { Day } from '@/utils/days';

export type StatusFilter = BoardStatus | 'all';

/** The check-ins that are due, the longest overdue first, and then the rest as they came. */
export function dueFirst(summaries: BoardSummary[], today: Day): BoardSummary[] {
  return [...new Set([...dueBoards(summaries, today), ...summaries])];
}

export function withStatus(summaries: BoardSummary[], filter: StatusFilter): BoardSummary[] {
  return filter === 'all' ? summaries : summaries.filter(({ status }) => status === filter);
}

/** Whether a board has joined the journal and is not among those shown. */
export function hidesNewBoard(
  before: BoardSummary[],
  after: BoardSummary[],
  shown: BoardSummary[],
): boolean {
  const accounted = new Set([...before, ...shown].map(({ id }) => id));
  return after.some(({ id }) => !accounted.has(id));
}
