import type { GrammarModel } from '@/features/drafting/engines/grammarEngine';
import type { DraftBoard } from '@/features/drafting/pipeline/types';

import type { ClearCut } from './cases';

/** A way of getting a board out of a model. */
export interface Method {
  name: string;
  /** Reads the fixed part of the prompt, off the clock. */
  warmUp: () => Promise<unknown>;
  draft: (text: string) => Promise<DraftBoard>;
  rate: (text: string, fixed: ClearCut) => Promise<DraftBoard['ratings']>;
}

export interface MethodSetup {
  model: GrammarModel;
  seed: number;
  timeoutMs: number;
}

export const NEVER_ABORTED = new AbortController().signal;
