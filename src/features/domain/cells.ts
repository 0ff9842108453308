import { columnOf, hypothesisOf, isActive } from './board';
import { changeHypothesis } from './hypotheses';
import { ratingNotesProblem } from './limits';
import { packRating, ratingAt, spliceRow, type RatingValue } from './ratings';
import { checkedNote, refuseIf } from './refusal';
import type { Board, Hypothesis } from './schema';

export interface Cell {
  hypothesisId: string;
  evidenceId: string;
}

export function notesWith(
  hypothesis: Hypothesis,
  evidenceId: string,
  note: string | undefined,
): Hypothesis['ratingNotes'] {
  if (hypothesis.ratingNotes?.[evidenceId] === note) return hypothesis.ratingNotes;
  const notes = { ...hypothesis.ratingNotes };
  if (note) notes[evidenceId] = note;
  else delete notes[evidenceId];
  return Object.keys(notes).length > 0 ? notes : undefined;
}

/** Rating a suggested cell confirms it. With `note` left out, the cell keeps the one it has. */
export function rateCell(board: Board, cell: Cell, value: RatingValue, note?: string): Board {
  const code = packRating({ value, suggested: false });
  const rated = changeHypothesis(board, cell.hypothesisId, ({ ratings }) => ({
    ratings: spliceRow(ratings, columnOf(board, cell.evidenceId), code),
  }));
  return note === undefined ? rated : noteCell(rated, cell, note);
}

/** A note is no judgement, so a suggestion stays one. */
export function noteCell(board: Board, { hypothesisId, evidenceId }: Cell, note: string): Board {
  const rating = ratingAt(hypothesisOf(board, hypothesisId).ratings, columnOf(board, evidenceId));
  refuseIf(rating ? undefined : 'A note needs a rating.');
  const noted = changeHypothesis(board, hypothesisId, (hypothesis) => ({
    ratingNotes: notesWith(hypothesis, evidenceId, checkedNote(note)),
  }));
  if (note) refuseIf(ratingNotesProblem(noted.hypotheses));
  return noted;
}

/** The note belongs to the rating, and goes with it. */
export function clearCell(board: Board, cell: Cell): Board {
  return changeHypothesis(board, cell.hypothesisId, (hypothesis) => ({
    ratings: spliceRow(hypothesis.ratings, columnOf(board, cell.evidenceId), packRating(undefined)),
    ratingNotes: notesWith(hypothesis, cell.evidenceId, undefined),
  }));
}

/** Those that count: in active rows, on evidence that is not set aside. */
function suggestedCells({ hypotheses, evidence }: Board): [Cell, RatingValue][] {
  return hypotheses.filter(isActive).flatMap(({ id: hypothesisId, ratings }) =>
    evidence.flatMap(({ id: evidenceId, setAside }, column): [Cell, RatingValue][] => {
      const rating = ratingAt(ratings, column);
      return rating?.suggested && !setAside ? [[{ hypothesisId, evidenceId }, rating.value]] : [];
    }),
  );
}

export function countSuggestions(board: Board): number {
  return suggestedCells(board).length;
}

export function acceptSuggestions(board: Board): Board {
  return suggestedCells(board).reduce((next, [cell, value]) => rateCell(next, cell, value), board);
}

/** A suggestion that the person has written a note on stays, since the note would go with it. */
export function clearSuggestions(board: Board): Board {
  return suggestedCells(board)
    .filter(([cell]) => !hypothesisOf(board, cell.hypothesisId).ratingNotes?.[cell.evidenceId])
    .reduce((next, [cell]) => clearCell(next, cell), board);
}
