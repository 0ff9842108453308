import type { TextRule } from '@/features/domain/limits';

export const DESCRIPTION_RULE: TextRule = { min: 40, max: 2000 };
export const HYPOTHESES = { min: 2, wanted: 4, max: 6 } as const;
export const EVIDENCE = { min: 3, max: 10 } as const;
export const TIMEOUT_MS = 30_000;

/** The share of the timeout at which each step settles for less, so that a slow device finishes. */
export const SETTLE_AT = { hypotheses: 0.6, evidence: 0.8, ratings: 0.93 } as const;

/** Characters that a line may run past its limit, so that it is then cut at a word. */
export const OVERRUN = 30;
