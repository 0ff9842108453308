import { requireOpen } from './board';
import { MIN_PRIOR } from './limits';
import { refuseIf } from './refusal';
import type { Board, Hypothesis } from './schema';

// 0.01 of 0.01 + 0.33 + 0.56 + 0.1 comes out a hair under 0.01 in floating point.
const ROUNDING = 1e-9;

function sum(numbers: number[]): number {
  return numbers.reduce((total, each) => total + each, 0);
}

/** Splits `total` in proportion to `weights`, giving none less than the minimum prior. */
function share(total: number, weights: number[]): number[] {
  const floored = new Set<number>();
  for (;;) {
    const free = sum(weights.filter((_, index) => !floored.has(index)));
    const scale = (total - floored.size * MIN_PRIOR) / free;
    const shares = weights.map((weight, index) =>
      floored.has(index) ? MIN_PRIOR : Math.min(1, weight * scale),
    );
    const short = shares.findIndex((each) => each < MIN_PRIOR);
    if (short < 0) return shares;
    floored.add(short);
  }
}

/** Priors that sum to 1. A hypothesis with none takes 1/n, and the others shrink to make room. */
export function priorsOf(hypotheses: Hypothesis[]): number[] {
  const stated = hypotheses.flatMap(({ prior }) => prior ?? []);
  const shares = share(stated.length / hypotheses.length, stated);
  let next = 0;
  return hypotheses.map(({ prior }) => (prior && shares[next++]) ?? 1 / hypotheses.length);
}

function withPriors(hypotheses: Hypothesis[], priors: number[]): Hypothesis[] {
  return hypotheses.map((hypothesis, index) => ({ ...hypothesis, prior: priors[index] }));
}

/** After adding or deleting. Where the user has stated no prior, none is stored. */
export function rebalancePriors(hypotheses: Hypothesis[]): Hypothesis[] {
  if (hypotheses.every(({ prior }) => prior === undefined)) return hypotheses;
  return withPriors(hypotheses, priorsOf(hypotheses));
}

/** Reads "0.25", ".25" or "0,25". Anything else is NaN, which `priorProblem` explains. */
export function parsePrior(text: string): number {
  const decimal = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(decimal) ? Number(decimal) : NaN;
}

export function renormalise(typed: number[]): number[] {
  const total = sum(typed);
  return typed.map((prior) => prior / total);
}

/** What is wrong with the prior at `index` among those typed, if anything. */
export function priorProblem(typed: number[], index: number): string | undefined {
  const prior = typed[index] ?? NaN;
  if (!(prior >= MIN_PRIOR && prior <= 1)) return `Enter a number from ${MIN_PRIOR} to 1.`;
  if (prior / sum(typed) < MIN_PRIOR - ROUNDING) {
    return `This would fall below ${MIN_PRIOR} once the priors are scaled to add up to 1.`;
  }
  return undefined;
}

/** `typed` has a prior for each of `board.hypotheses`, in that order. */
export function setPriors(board: Board, typed: number[]): Board {
  requireOpen(board);
  board.hypotheses.forEach((_, index) => refuseIf(priorProblem(typed, index)));
  return { ...board, hypotheses: withPriors(board.hypotheses, share(1, typed)) };
}
