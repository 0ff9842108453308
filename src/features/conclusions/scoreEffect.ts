import { formatBrier } from '@/features/domain/brier';
import type { Call } from '@/features/domain/calibration';

import { asFrequency } from './odds';

export interface ScoreEffect {
  /** Absent while nothing is scored. */
  score?: string;
  effect: string;
}

/** What one outcome does to the Brier score of all the others. `call` is absent for Unclear. */
export function scoreEffect(others: Call[], call: Call | undefined): ScoreEffect {
  const without = others.length > 0 ? formatBrier(others) : undefined;
  if (!call) return { score: without, effect: 'An unclear outcome is left out of the score.' };
  const score = formatBrier([...others, call]);
  if (!without) {
    return { score, effect: 'Your first scored decision. 0 is perfect; always 50% gives 0.25.' };
  }
  if (without === score) return { score, effect: 'This decision leaves it where it was.' };
  const move = Number(score) < Number(without) ? 'Down' : 'Up';
  return { score, effect: `${move} from ${without} with this decision. Lower is better.` };
}

/** Keeps one result in proportion. */
export function perspective({ confidence, hit }: Call): string {
  const expected = hit ? confidence : 100 - confidence;
  if (expected === 0) return `At ${confidence}%, you had left no room for this.`;
  return `At ${confidence}%, expect that ${asFrequency(expected)}.`;
}
