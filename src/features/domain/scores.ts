import { ratingAt, type RatingValue } from './ratings';
import type { Board, Evidence, Hypothesis } from './schema';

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

/** A row's figures, over the evidence that is not set aside. */
export interface Tally extends Scores {
  rated: number;
  unrated: number;
  /** Of those rated, how many are the model's suggestions still. */
  suggested: number;
  /** The scores without those suggestions. */
  own: Scores;
  /** The bias flag: two or more supporting ratings and none against. */
  oneSided: boolean;
}

// Edits share the rows and columns that they leave alone, so a tap recounts one row.
const tallies = new WeakMap<Hypothesis, { evidence: Evidence[]; tally: Tally }>();

export function tallyOf({ evidence }: Pick<Board, 'evidence'>, hypothesis: Hypothesis): Tally {
  const known = tallies.get(hypothesis);
  if (known?.evidence === evidence) return known.tally;
  const tally = count(hypothesis, evidence);
  tallies.set(hypothesis, { evidence, tally });
  return tally;
}

function count({ ratings }: Hypothesis, evidence: Evidence[]): Tally {
  const tally = { refutation: 0, support: 0, rated: 0, unrated: 0, suggested: 0 };
  const own = { refutation: 0, support: 0 };
  let supporting = 0;
  for (let column = 0; column < ratings.length; column++) {
    if (evidence[column]?.setAside) continue;
    const rating = ratingAt(ratings, column);
    tally[rating ? 'rated' : 'unrated']++;
    if (!rating) continue;
    const points = POINTS[rating.value];
    add(tally, points);
    if (rating.suggested) tally.suggested++;
    else add(own, points);
    if (points.support > 0) supporting++;
  }
  return { ...tally, own, oneSided: supporting >= 2 && tally.refutation === 0 };
}

function add(total: Scores, { refutation, support }: Scores): void {
  total.refutation += refutation;
  total.support += support;
}

/** Negative when `a` ranks higher: fewer refutations first, then more support. */
export function compareScores(a: Scores, b: Scores): number {
  return a.refutation - b.refutation || b.support - a.support;
}
