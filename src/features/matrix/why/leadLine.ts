import { isActive } from '@/features/domain/board';
import { formatPosterior, posteriorsOf } from '@/features/domain/posteriors';
import { firstPlaced } from '@/features/domain/rank';
import type { Board } from '@/features/domain/schema';
import { tallyOf } from '@/features/domain/scores';
import type { Words } from '@/features/vocabulary/words';
import { plural, quoted } from '@/utils/text';

import { leadDependencies } from './lead';

const MOST_NAMED = 3;
// Equal posteriors can differ in their last bits.
const ROUNDING = 1e-9;

/** "a", "a and b", "a, b and c". Hermes has no `Intl.ListFormat`. */
export function listOf(items: (string | number)[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}

/** How firm the lead is, in one line. */
export function leadLine(board: Board, words: Words): string {
  const active = board.hypotheses.filter(isActive);
  if (active.length === 0) return `Every ${words.hypothesis} is ruled out.`;
  const leaders = firstPlaced(board);
  const [leader] = leaders;
  if (!leader) return 'No leader yet. Tap a cell to rate it.';
  if (active.length === 1) return `The only ${words.hypothesis} standing has no rival.`;
  if (leaders.length > 1) return `${leaders.length} ${words.hypotheses} share the lead.`;

  const numbers = leadDependencies(board).map(({ column }) => column + 1);
  if (numbers.length > MOST_NAMED) {
    return `The lead depends on each of ${numbers.length} ${words.pieces}.`;
  }
  if (numbers.length > 0) {
    const noun = numbers.length === 1 ? words.evidence : words.allEvidence;
    return `The lead depends on ${noun} ${listOf(numbers)}.`;
  }
  const gaps = board.evidence.length - tallyOf(board, leader).rated;
  if (gaps > 0) return `The leader still has ${plural(gaps, 'unrated cell')}.`;
  return `No single ${words.piece} decides the lead.`;
}

/** What the percentages assume, and why the likeliest is not first when it isn't. */
export function bayesLines(board: Board, words: Words): string[] {
  const assumption = `Percentages treat each ${words.piece} as independent.`;
  const posteriors = posteriorsOf(board);
  const highest = Math.max(...posteriors.values());
  const isLikeliest = ({ id }: { id: string }): boolean =>
    (posteriors.get(id) ?? 0) > highest - ROUNDING;
  const leaders = firstPlaced(board);
  const likeliest = board.hypotheses.find(isLikeliest);
  if (!likeliest || leaders.length === 0 || leaders.some(isLikeliest)) return [assumption];
  return [
    `${quoted(likeliest.title)} is likeliest at ${formatPosterior(highest, posteriors.size)} but not first: the rank counts refutations first, while percentages also weigh support and priors.`,
    assumption,
  ];
}
