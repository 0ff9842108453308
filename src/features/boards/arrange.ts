import type { BoardStatus } from '@/features/domain/board';
import type { BoardSummary } from '@/features/domain/summary';

export type StatusFilter = BoardStatus | 'all';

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
