import type { Evidence, Hypothesis } from '@/features/domain/schema';
import { useJournalState } from '@/features/store/state';

export interface RowSubject {
  boardId: string;
  evidence: Evidence[];
  /** As it was when the rating began. */
  hypothesis: Hypothesis;
}

/** Follows one part of a row through a run of ratings, while the rest of the grid holds still. */
export function useLiveRow<Part>(
  { boardId, hypothesis }: RowSubject,
  partOf: (live: Hypothesis) => Part,
): Part {
  return useJournalState(({ loaded }) =>
    partOf(loaded[boardId]?.board.hypotheses.find(({ id }) => id === hypothesis.id) ?? hypothesis),
  );
}
