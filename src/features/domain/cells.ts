import { columnOf } from './board';
import { changeHypothesis } from './hypotheses';
import { ratingNotesProblem } from './limits';
import { packRating, spliceRow, type RatingValue } from './ratings';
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
  const rated = changeHypothesis(board, cell.hypothesisId, (hypothesis) => ({
    ratings: spliceRow(hypothesis.ratings, columnOf(board, cell.evidenceId), code),
    ratingNotes:
      note === undefined
        ? hypothesis.ratingNotes
        : notesWith(hypothesis, cell.evidenceId, checkedNote(note)),
  }));
  if (note) refuseIf(ratingNotesProblem(rated.hypotheses));
  return rated;
}

/** The note belongs to the rating, and goes with it. */
export function clearCell(board: Board, cell: Cell): Board {
  return changeHypothesis(board, cell.hypothesisId, (hypothesis) => ({
    ratings: spliceRow(hypothesis.ratings, columnOf(board, cell.evidenceId), packRating(undefined)),
    ratingNotes: notesWith(hypothesis, cell.evidenceId, undefined),
  }));
}
