import { isActive } from '@/features/domain/board';
import type { Cell } from '@/features/domain/cells';
import { rankRows } from '@/features/domain/rank';
import { ratingAt } from '@/features/domain/ratings';
import type { Board } from '@/features/domain/schema';
import { tallyOf } from '@/features/domain/scores';

interface Step {
  from: number;
  /** Present when the step changed the board, with any note that it saved. */
  edit?: { note?: string };
  before?: Step;
}

/** A walk over the cells that were waiting when it began. It is over once past the last. */
export interface Pass {
  cells: readonly Cell[];
  position: number;
  lastStep?: Step;
}

/** Unrated and merely suggested cells of the active hypotheses, on the evidence that counts. */
export function countWaiting(board: Board): number {
  return board.hypotheses
    .filter(isActive)
    .map((row) => tallyOf(board, row))
    .reduce((count, { unrated, suggested }) => count + unrated + suggested, 0);
}

/** One piece of evidence at a time, down the rows as they are ranked. */
export function startPass(board: Board, onlyEvidenceIds?: string[]): Pass {
  const rows = rankRows(board)
    .map(({ hypothesis }) => hypothesis)
    .filter(isActive);
  const cells = board.evidence.flatMap((evidence, column) =>
    (evidence.setAside || onlyEvidenceIds?.includes(evidence.id) === false ? [] : rows)
      .filter(({ ratings }) => ratingAt(ratings, column)?.suggested ?? true)
      .map(({ id }) => ({ hypothesisId: id, evidenceId: evidence.id })),
  );
  return { cells, position: 0 };
}

export function currentCell({ cells, position }: Pass): Cell | undefined {
  return cells[position];
}

const MOVES = { on: 1, stay: 0, back: -1 };

export type Move = keyof typeof MOVES;

export function step(pass: Pass, move: Move, edit?: Step['edit']): Pass {
  const position = pass.position + MOVES[move];
  if (position < 0) return pass;
  return { ...pass, position, lastStep: { from: pass.position, edit, before: pass.lastStep } };
}

export function undoStep(pass: Pass): Pass {
  const { lastStep } = pass;
  return lastStep ? { ...pass, position: lastStep.from, lastStep: lastStep.before } : pass;
}
