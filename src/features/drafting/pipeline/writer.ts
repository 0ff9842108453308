import type { DraftKind } from './contract';

export interface Frame {
  title: string;
  kind: DraftKind;
}

export interface Rivals extends Frame {
  hypotheses: string[];
}

export interface Attempt {
  signal: AbortSignal;
  /** The lines accepted so far. */
  kept: string[];
  /** Those turned down since the last was accepted. */
  refused: string[];
  temperature: number;
}

/** What a draft asks of a model about one description. Its answers are raw, and need checking. */
export interface Writer {
  question: (attempt: Attempt) => Promise<string[]>;
  kind: (title: string, signal: AbortSignal) => Promise<DraftKind>;
  /** The causes or options that the description names or hints at. Empty when it has no more. */
  named: (frame: Frame, attempt: Attempt) => Promise<string[]>;
  /** One that the person has not thought of. */
  missed: (rivals: Rivals, attempt: Attempt) => Promise<string[]>;
  checks: (rivals: Rivals, attempt: Attempt) => Promise<string[]>;
  /** False of a sentence that only asks or guesses. */
  isFact: (rivals: Rivals, sentence: string, signal: AbortSignal) => Promise<boolean>;
}
