import type { RatingValue } from '@/features/domain/ratings';

import type { Case } from './cases';

export interface Board {
  title: string;
  hypotheses: string[];
  evidence: string[];
  /** A row for each hypothesis. */
  ratings: (RatingValue | null)[][];
}

/** A way of getting a board out of a model. */
export interface Method {
  name: string;
  /** Reads the fixed part of a draft's prompt, off the clock. */
  warmUp: () => Promise<unknown>;
  /** Calls `onReview` if the review could open before the board is complete. */
  run: (each: Case, onReview: () => void) => Promise<Board>;
}
