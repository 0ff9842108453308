import { firstPlaced } from '@/features/domain/rank';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { tallyOf } from '@/features/domain/scores';
import type { Words } from '@/features/vocabulary/words';
import { plural, quoted } from '@/utils/text';

export interface Caution {
  label: string;
  detail: string;
}

/** What is worth a second look before concluding on `chosen`. None of it stands in the way. */
export function cautionsAbout(board: Board, chosen: Hypothesis, words: Words): Caution[] {
  const { oneSided, rated } = tallyOf(board, chosen);
  const columns = board.evidence.length;
  const suggested = board.hypotheses.reduce((sum, each) => sum + tallyOf(board, each).suggested, 0);
  const leaders = firstPlaced(board);
  const rival = leaders.find((each) => each !== chosen);
  const cautions: Caution[] = [];

  if (rival && leaders.includes(chosen)) {
    cautions.push({
      label: 'Tied for the lead',
      detail: `The ${words.matrix} does not separate it from ${quoted(rival.title)}.`,
    });
  } else if (rival) {
    cautions.push({
      label: 'Not the leader',
      detail: `${quoted(rival.title)} ranks higher. You may know something that the ${words.matrix} doesn't.`,
    });
  }
  if (oneSided) {
    cautions.push({
      label: 'One-sided',
      detail: 'Nothing is rated against it. Have you looked for what would be?',
    });
  }
  if (rated < columns) {
    cautions.push({
      label: `${rated} of ${columns} rated`,
      detail: 'An unrated cell counts as nothing against it, so its rank may flatter it.',
    });
  }
  if (suggested > 0) {
    cautions.push({
      label: `${plural(suggested, 'suggested rating is', 'suggested ratings are')} unreviewed`,
      detail: "The model's suggestions count in the scores, though you have not confirmed them.",
    });
  }
  return cautions;
}
