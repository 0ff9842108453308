import type { TextRule } from '@/features/domain/limits';

export const DESCRIPTION_RULE: TextRule = { min: 40, max: 2000 };
export const HYPOTHESES = { min: 2, wanted: 4, max: 6 } as const;
export const EVIDENCE = { min: 3, max: 10 } as const;
export const TIMEOUT_MS = 30_000;
