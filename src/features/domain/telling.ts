import { isActive } from './board';
import { ratingAt } from './ratings';
import type { Board } from './schema';
import { POINTS } from './scores';

/** How telling a column is, from 0 to 4: the spread of its ratings over the active hypotheses. */
export function spreadOf({ hypotheses }: Board, column: number): number {
  const levels = hypotheses.filter(isActive).flatMap(({ ratings }) => {
    const rating = ratingAt(ratings, column);
    return rating ? POINTS[rating.value].support - POINTS[rating.value].refutation : [];
  });
  return levels.length > 0 ? Math.max(...levels) - Math.min(...levels) : 0;
}

/** Every column, the most telling first and those set aside last. Equals keep their order. */
export function mostTellingFirst(board: Board): number[] {
  return board.evidence
    .map(({ setAside }, column) => ({ column, spread: setAside ? -1 : spreadOf(board, column) }))
    .sort((a, b) => b.spread - a.spread || a.column - b.column)
    .map(({ column }) => column);
}
