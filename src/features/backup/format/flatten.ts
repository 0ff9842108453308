import { statusOf } from '@/features/domain/board';
import { ratingAt } from '@/features/domain/ratings';
import { usedBranches } from '@/features/domain/revisions';
import type { Board, Hypothesis } from '@/features/domain/schema';

import type { Lists, RecordOf } from './records';

function ratingsOf(board: Board, hypothesis: Hypothesis): RecordOf<'ratings'>[] {
  return board.evidence.flatMap(({ id: evidenceId }, column) => {
    const rating = ratingAt(hypothesis.ratings, column);
    if (!rating) return [];
    return {
      boardId: board.id,
      hypothesisId: hypothesis.id,
      evidenceId,
      value: rating.value,
      note: hypothesis.ratingNotes?.[evidenceId],
      suggested: rating.suggested || undefined,
    };
  });
}

/** A board as the records of a backup. */
export function flatten(board: Board): Lists {
  const { hypotheses, evidence, conclusion, earlierCalls = [], ...fields } = board;
  const boardId = board.id;
  return {
    boards: [{ ...fields, branches: usedBranches(board), status: statusOf(board) }],
    hypotheses: hypotheses.map(({ ratings, ratingNotes, ...kept }) => ({ boardId, ...kept })),
    evidence: evidence.map((item) => ({ boardId, ...item })),
    ratings: hypotheses.flatMap((hypothesis) => ratingsOf(board, hypothesis)),
    conclusions: (conclusion ? [conclusion] : []).map(({ reminderId, ...kept }) => ({
      boardId,
      ...kept,
    })),
    earlierCalls: earlierCalls.map((call) => ({ boardId, ...call })),
  };
}
