import { ratingAt, type RatingValue } from './ratings';
import type { Hypothesis } from './schema';

export interface Scores {
  refutation: number;
  support: number;
}

export const POINTS: Record<RatingValue, Scores> = {
  strongAgainst: { refutation: 2, support: 0 },
  against: { refutation: 1, support: 0 },
  neutral: { refutation: 0, support: 0 },
  for: { refutation: 0, support: 1 },
  strongFor: { refutation: 0, support: 2 },
  na: { refutation: 0, support: 0 },
};

export interface Tally extends Scores {
  rated: number;
  /** Of those rated, how many are the model's suggestions still. */
  suggested: number;
  /** The bias flag: two or more supporting ratings and none against. */
  oneSided: boolean;
}

// Edits share the rows that they leave alone, so a tap recounts one row.
const tallies = new WeakMap<Hypothesis, Tally>();

export function tallyOf(hypothesis: Hypothesis): Tally {
  let tally = tallies.get(hypothesis);
  if (!tally) tallies.set(hypothesis, (tally = count(hypothesis)));
  return tally;
}

function count({ ratings }: Hypothesis): Tally {
  const tally = { refutation: 0, support: 0, rated: 0, suggested: 0 };
  let supporting = 0;
  for (let column = 0; column < ratings.length; column++) {
    const rating = ratingAt(ratings, column);
    if (!rating) continue;
    const { refutation, support } = POINTS[rating.value];
    tally.refutation += refutation;
    tally.support += support;
    tally.rated++;
    if (rating.suggested) tally.suggested++;
    if (support > 0) supporting++;
  }
  return { ...tally, oneSided: supporting >= 2 && tally.refutation === 0 };
}

/** Negative when `a` ranks higher: fewer refutations first, then more support. */
export function compareScores(a: Scores, b: Scores): number {
  return a.refutation - b.refutation || b.support - a.support;
}
