import { isActive } from './board';
import { firstBy, firstPlaced } from './rank';
import type { Board, Hypothesis } from './schema';
import { tallyOf } from './scores';

export type Standing =
  | { state: 'leader'; leader: Hypothesis }
  | { state: 'tied'; level: Hypothesis[] }
  /** First place rests on the model's guesses. */
  | { state: 'toReview'; suggestions: number }
  /** It is first only because nothing has been said about it. */
  | { state: 'firstUnrated'; first: Hypothesis }
  | { state: 'unrated' };

/** A leader is alone in first place with and without suggestions, and rated by the person. */
export function standingOf(board: Board): Standing {
  const level = firstPlaced(board);
  const [first] = level;
  if (!first) return { state: 'unrated' };

  const active = board.hypotheses.filter(isActive);
  const ownLevel = firstBy(active, (row) => tallyOf(board, row).own);
  const agreed = level.length === ownLevel.length && level.every((row) => ownLevel.includes(row));
  const tallies = level.map((row) => tallyOf(board, row));
  const judged = tallies.some(({ rated, suggested }) => rated > suggested);
  if (!agreed || (!judged && tallies.some(({ suggested }) => suggested > 0))) {
    const suggestions = active.reduce((sum, row) => sum + tallyOf(board, row).suggested, 0);
    return { state: 'toReview', suggestions };
  }
  if (level.length > 1) return { state: 'tied', level };
  return judged ? { state: 'leader', leader: first } : { state: 'firstUnrated', first };
}

export function leaderOf(board: Board): Hypothesis | undefined {
  const standing = standingOf(board);
  return standing.state === 'leader' ? standing.leader : undefined;
}
