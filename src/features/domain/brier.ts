import type { Call } from './calibration';

/** In ten-thousandths, so that sums are exact. */
function squaredError({ confidence, hit }: Call): number {
  return (confidence - (hit ? 100 : 0)) ** 2;
}

/** In ten-thousandths. */
export function totalError(calls: Call[]): number {
  return calls.reduce((total, call) => total + squaredError(call), 0);
}

/**
 * The Brier score of one call or more, to two decimals, a half rounding up. It is rounded in
 * integers, since `toFixed` would round 0.145 down.
 */
export function formatBrier(calls: Call[]): string {
  const hundredths = Math.floor((totalError(calls) + 50 * calls.length) / (100 * calls.length));
  return (hundredths / 100).toFixed(2);
}
