import type { RatingValue } from '@/features/domain/ratings';

export interface DraftEvidence {
  title: string;
  /** The user's own words. Otherwise the model wrote it, and it needs checking. */
  quoted: boolean;
}

export interface DraftBoard {
  title: string;
  hypotheses: string[];
  evidence: DraftEvidence[];
  /** A row for each hypothesis. */
  ratings: (RatingValue | null)[][];
}

export interface DraftProgress {
  stage: 'reading' | 'hypotheses' | 'evidence' | 'ratings';
  /** Of the whole draft, from 0 to 1. */
  fraction: number;
  hypotheses: string[];
}

export interface BoardDrafter {
  /** Rejects on abort, on the timeout, and on anything short of a valid board. */
  draft: (
    text: string,
    signal: AbortSignal,
    onProgress?: (progress: DraftProgress) => void,
  ) => Promise<DraftBoard>;
}
