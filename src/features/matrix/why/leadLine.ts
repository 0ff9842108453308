import { isActive } from '@/features/domain/board';
import { formatPosterior, posteriorsOf } from '@/features/domain/posteriors';
import { firstPlaced } from '@/features/domain/rank';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { tallyOf } from '@/features/domain/scores';
import { standingOf } from '@/features/domain/standing';
import type { Words } from '@/features/vocabulary/words';
import { listOf, plural, quoted } from '@/utils/text';

import { leadDependencies } from './lead';

const MOST_NAMED = 3;
// Equal posteriors can differ in their last bits.
const ROUNDING = 1e-9;

/** How firm the lead is, or why there is none, in one line. */
export function leadLine(board: Board, words: Words): string {
  const active = board.hypotheses.filter(isActive);
  if (active.length === 0) return `Every ${words.hypothesis} is ruled out.`;
  if (board.evidence.length === 0) return `No leader yet: there is no ${words.evidence} to rate.`;
  if (board.evidence.every(({ setAside }) => setAside)) return `Every ${words.piece} is set aside.`;
  const standing = standingOf(board);
  switch (standing.state) {
    case 'unrated':
      return board.conclusion ? 'No leader.' : 'No leader yet. Tap a cell to rate it.';
    case 'toReview':
      return board.conclusion
        ? `No leader: ${plural(standing.suggestions, 'suggestion')} went unreviewed.`
        : `No leader yet: ${plural(standing.suggestions, 'suggestion')} to review.`;
    case 'firstUnrated':
      return `Not rated yet: the ${words.hypothesis} in first place.`;
    case 'tied':
      return `Tied: ${standing.level.length} ${words.hypotheses} share first place.`;
    case 'leader':
      return active.length === 1
        ? `The only ${words.hypothesis} standing has no rival.`
        : firmness(board, standing.leader, words);
  }
}

/** Opens "Why?": who stands where, by name. */
export function standingLine(board: Board, words: Words): string {
  const standing = standingOf(board);
  const line = leadLine(board, words);
  switch (standing.state) {
    case 'leader':
      return `${quoted(standing.leader.title)} leads. ${line}`;
    case 'tied':
      return standing.level.length > MOST_NAMED
        ? line
        : `Tied: ${listOf(standing.level.map(({ title }) => quoted(title)))} share first place.`;
    case 'toReview':
      return `${line} First place rests on the model's guesses.`;
    case 'firstUnrated':
      return `Not rated yet: ${quoted(standing.first.title)}. It is first only because an unrated cell refutes nothing.`;
    case 'unrated':
      return line;
  }
}

function firmness(board: Board, leader: Hypothesis, words: Words): string {
  const numbers = leadDependencies(board).map(({ column }) => column + 1);
  if (numbers.length > MOST_NAMED) {
    return `The lead depends on each of ${numbers.length} ${words.pieces}.`;
  }
  if (numbers.length > 0) {
    const noun = numbers.length === 1 ? words.evidence : words.allEvidence;
    return `The lead depends on ${noun} ${listOf(numbers)}.`;
  }
  const gaps = tallyOf(board, leader).unrated;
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
