/** Room for the worked examples, the longest description and a reply. */
export const CONTEXT_TOKENS = 3072;
/** llama.cpp hears a stop only between batches of the prompt. */
export const BATCH_TOKENS = 32;
/** How many of the likeliest tokens are read. */
export const ODDS_TOKENS = 20;

export interface Loading {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface Writing {
  prompt: string;
  maxTokens: number;
  temperature: number;
  seed: number;
}

/** The likeliest next tokens, each with its probability. */
export type Odds = { token: string; probability: number }[];

/** llama.cpp: continues plain text. A call costs only what its prompt adds to the last one's. */
export interface TextModel {
  kind: 'text';
  /** Writes up to the end of the line. */
  write: (writing: Writing, signal: AbortSignal) => Promise<string>;
  odds: (prompt: string, signal: AbortSignal) => Promise<Odds>;
  release: () => Promise<void>;
}

export interface Form {
  instructions: string;
  prompt: string;
  count: number;
  /** What each answer must be one of. Otherwise it is a short line. */
  options?: string[];
  temperature: number;
}

/** Apple's model: gives a list of answers in a chat, and shows no odds. */
export interface FormModel {
  kind: 'form';
  fill: (form: Form, signal: AbortSignal) => Promise<string[]>;
  release: () => Promise<void>;
}

export type LanguageModel = TextModel | FormModel;
