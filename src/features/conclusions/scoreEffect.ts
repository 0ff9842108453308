import { formatBrier } from '@/features/domain/brier';
import type { Call } from '@/features/domain/calibration';
import type { Outcome } from '@/features/domain/schema';

import { asFrequency } from './odds';

const UNCLEAR = 'An unclear outcome is left out of the score.';

export interface ScoreEffect {
  /** Absent while nothing is scored. */
  score?: string;
  effect: string;
}

/** What becomes of the Brier score when one decision's outcome goes from `before` to `after`. */
export function scoreEffect(
  others: Call[],
  confidence: number,
  before: Outcome | undefined,
  after: Outcome,
): ScoreEffect {
  const scoreWith = (outcome?: Outcome): string | undefined => {
    const scored = outcome === 'right' || outcome === 'wrong';
    const calls = scored ? [...others, { confidence, hit: outcome === 'right' }] : others;
    return calls.length > 0 ? formatBrier(calls) : undefined;
  };
  const [was, score, without] = [scoreWith(before), scoreWith(after), scoreWith()];

  if (was && score && was !== score) {
    const move = `${Number(score) < Number(was) ? 'Down' : 'Up'} from ${was}`;
    const cause = before ? 'this edit' : 'this decision';
    return {
      score,
      effect: `${move} with ${cause}. ${after === 'unclear' ? UNCLEAR : 'Lower is better.'}`,
    };
  }
  if (after === 'unclear') return { score, effect: UNCLEAR };
  if (!without) {
    return {
      score,
      effect: 'Your only scored decision so far. 0 is perfect; always 50% gives 0.25.',
    };
  }
  if (without === score) return { score, effect: 'It would be the same without this decision.' };
  return { score, effect: `It would be ${without} without this decision. Lower is better.` };
}

/** Keeps one result in proportion. */
export function perspective(confidence: number, outcome: Outcome): string | undefined {
  if (outcome === 'unclear') return undefined;
  const expected = outcome === 'right' ? confidence : 100 - confidence;
  if (expected === 0) return `At ${confidence}%, you had left no room for this.`;
  return `At ${confidence}%, expect this result ${asFrequency(expected)}.`;
}
