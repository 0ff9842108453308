import type { DraftKind } from './contract';

export interface Frame {
  title: string;
  kind: DraftKind;
}

export interface Attempt {
  signal: AbortSignal;
  /** The lines accepted so far. */
  kept: string[];
  temperature: number;
}

/** What a draft asks of a model about one description. Its answers are raw, and need checking. */
export interface Writer {
  question: (attempt: Attempt) => Promise<string[]>;
  kind: (title: string, signal: AbortSignal) => Promise<DraftKind>;
  hypotheses: (frame: Frame, attempt: Attempt) => Promise<string[]>;
  checks: (frame: Frame, attempt: Attempt) => Promise<string[]>;
  /** False of a sentence that only says what the person wants to know. */
  isFact: (sentence: string, signal: AbortSignal) => Promise<boolean>;
}
