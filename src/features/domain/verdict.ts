import type { Call } from './calibration';

export const FEWEST_FOR_VERDICT = 10;

/**
 * In standard deviations. People look after every check-in, and over 100 looks the usual 1.96
 * would accuse about one calibrated person in five.
 */
const THRESHOLD = 2.6;

export type Verdict = 'tooEarly' | 'couldBeChance' | 'overconfident' | 'underconfident';

/**
 * How many more calls came good than their confidences promised, and how far chance alone moves
 * that number. 20% on a conclusion is 80% against it, so opposite errors add up and don't cancel.
 */
export function surplusOf(calls: Call[]): { surplus: number; deviation: number } {
  let surplus = 0;
  let variance = 0;
  for (const { confidence, hit } of calls) {
    const error = (hit ? 100 : 0) - confidence;
    surplus += confidence < 50 ? -error : error;
    variance += confidence * (100 - confidence);
  }
  return { surplus: surplus / 100, deviation: Math.sqrt(variance) / 100 };
}

export function verdictOf(calls: Call[]): Verdict {
  if (calls.length < FEWEST_FOR_VERDICT) return 'tooEarly';
  const { surplus, deviation } = surplusOf(calls);
  // Hits come in whole numbers, so half of one is forgiven.
  if (Math.abs(surplus) - 0.5 <= THRESHOLD * deviation) return 'couldBeChance';
  return surplus < 0 ? 'overconfident' : 'underconfident';
}
