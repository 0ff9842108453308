import type { Loading } from '../engines/model';

/** A question asks what is true. A choice asks what to do. */
export type DraftKind = 'question' | 'choice';

export interface DraftBoard {
  title: string;
  kind: DraftKind;
  hypotheses: string[];
  /** The evidence in the person's own words, as positions in `splitSentences(text)`. */
  sentences: number[];
  /** The model's own questions, which fill the evidence up to three. They are never rated. */
  checks: string[];
}

export interface DraftProgress {
  /** From 0 to 1. */
  fraction: number;
  /** Those found so far. Empty while the model reads the paragraph. */
  hypotheses: string[];
}

export interface BoardToRate {
  question: string;
  kind: DraftKind;
  /** All of them, since each is judged against the others. */
  hypotheses: string[];
  /** Only those that need suggestions. */
  facts: string[];
}

/** What one fact says of each hypothesis. Null where the model can't tell. */
export type Suggestions = ('for' | 'against' | null)[];

export interface BoardDrafter {
  /** Has the model read its worked examples, so that a draft's 30 s go on the draft. */
  prepare: (loading: Loading) => Promise<void>;
  /** Rejects on abort, on the timeout, and on anything short of a valid board. */
  draft: (
    text: string,
    signal: AbortSignal,
    onProgress?: (progress: DraftProgress) => void,
  ) => Promise<DraftBoard>;
  /** Reports each fact once, by its position. It has no time limit, and rejects on abort. */
  suggest: (
    board: BoardToRate,
    signal: AbortSignal,
    onFact: (fact: number, suggestions: Suggestions) => void,
    onProgress?: (fraction: number) => void,
  ) => Promise<void>;
  /** After a rejection: false if the engine has broken or is stuck, and must be loaded again. */
  isSound: () => Promise<boolean>;
}
