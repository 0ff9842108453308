import { rankRows } from '@/features/domain/rank';
import type { Board, Hypothesis } from '@/features/domain/schema';

const PLACES = ['second', 'third', 'fourth', 'fifth'];

/** Its rank as a word, unless it is in first place. */
export function placeBehind(board: Board, hypothesis: Hypothesis): string | undefined {
  const rank = rankRows(board).find((row) => row.hypothesis.id === hypothesis.id)?.rank ?? 1;
  return rank > 1 ? (PLACES[rank - 2] ?? 'lower') : undefined;
}
