import { columnOf, hypothesisOf } from '@/features/domain/board';
import { rateCell, type Cell } from '@/features/domain/cells';
import { ratingAt } from '@/features/domain/ratings';
import type { Board } from '@/features/domain/schema';
import { describeRating } from '@/features/vocabulary/describeRating';
import { quoted } from '@/utils/text';

/** What rating a linked cell Strongly against would replace. Nothing when it is so rated already. */
export function refuteOffer(board: Board, { hypothesisId, evidenceId }: Cell): string | undefined {
  const { ratings, ratingNotes } = hypothesisOf(board, hypothesisId);
  const rating = ratingAt(ratings, columnOf(board, evidenceId));
  if (rating?.value === 'strongAgainst') return undefined;
  const note = ratingNotes?.[evidenceId];
  const now = `Current rating: ${describeRating(rating)}.`;
  return note ? `${now} Its note would be erased: ${quoted(note)}` : now;
}

/** A note gave the reason for the old rating, and would misdescribe this one. */
export function refute(board: Board, cell: Cell): Board {
  return refuteOffer(board, cell) ? rateCell(board, cell, 'strongAgainst', '') : board;
}
