import { countSuggestions } from '@/features/domain/cells';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { tallyOf, type Tally } from '@/features/domain/scores';
import { standingOf } from '@/features/domain/standing';
import type { Words } from '@/features/vocabulary/words';
import { plural, quoted } from '@/utils/text';

export interface Caution {
  label: string;
  detail: string;
}

export function ratedShare({ rated, unrated }: Tally): string {
  return `${rated} of ${rated + unrated} rated`;
}

/** What the ranking says, under the list of hypotheses to choose from. */
export function describeLead(board: Board): string {
  const standing = standingOf(board);
  switch (standing.state) {
    case 'leader':
      return 'The least refuted leads, but the call is yours.';
    case 'tied':
      return 'First place is tied, so the call is yours.';
    case 'toReview':
      return `No leader yet: ${plural(standing.suggestions, 'suggestion')} to review.`;
    case 'firstUnrated':
      return 'No leader yet: the one in first place is not rated yet.';
    case 'unrated':
      return 'No leader yet: none of these is rated.';
  }
}

function rankCaution(board: Board, chosen: Hypothesis, words: Words): Caution | undefined {
  const standing = standingOf(board);
  if (standing.state === 'leader' && standing.leader !== chosen) {
    return {
      label: 'Not the leader',
      detail: `${quoted(standing.leader.title)} ranks higher. You may know something that the ${words.matrix} doesn't.`,
    };
  }
  if (standing.state === 'firstUnrated' && standing.first !== chosen) {
    return {
      label: 'Not in first place',
      detail: `${quoted(standing.first.title)} ranks higher, but only because it is not rated yet.`,
    };
  }
  const level = standing.state === 'tied' ? standing.level : [];
  const [rival, ...more] = level.filter((each) => each !== chosen);
  if (!rival) return undefined;
  const others = more.length > 0 ? ` or ${plural(more.length, 'other')}` : '';
  return level.includes(chosen)
    ? {
        label: 'Tied for the lead',
        detail: `The ${words.matrix} does not separate it from ${quoted(rival.title)}${others}.`,
      }
    : {
        label: 'Not in first place',
        detail: `${quoted(rival.title)} is one of ${level.length} that are tied above it.`,
      };
}

/** What is worth a second look before concluding on `chosen`. None of it stands in the way. */
export function cautionsAbout(board: Board, chosen: Hypothesis, words: Words): Caution[] {
  const tally = tallyOf(board, chosen);
  const suggested = countSuggestions(board);
  const aside = board.evidence.filter(({ setAside }) => setAside).length;
  const cautions = [
    rankCaution(board, chosen, words),
    tally.oneSided && {
      label: 'One-sided',
      detail: 'No rating counts against it. Have you looked for what would?',
    },
    tally.unrated > 0 && {
      label: ratedShare(tally),
      detail: 'An unrated cell counts as nothing against it, so its rank may flatter it.',
    },
    suggested > 0 && {
      label: `${plural(suggested, 'suggested rating is', 'suggested ratings are')} unreviewed`,
      detail:
        standingOf(board).state === 'toReview'
          ? "First place rests on the model's suggestions, so there is no leader yet."
          : "The model's suggestions count in the scores, though you have not confirmed them.",
    },
    aside > 0 && {
      label: `${plural(aside, words.piece, words.pieces)} set aside`,
      detail: 'What is set aside counts for nothing in the ranking.',
    },
  ];
  return cautions.filter((caution) => typeof caution === 'object');
}
