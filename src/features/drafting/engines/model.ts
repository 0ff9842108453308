export interface Loading {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface Writing {
  prompt: string;
  /** In GBNF, llama.cpp's notation for the replies that are allowed. */
  grammar: string;
  maxTokens: number;
  temperature: number;
  seed: number;
}

/** The likeliest next tokens, each with its probability. */
export type Odds = { token: string; probability: number }[];

/** llama.cpp: continues plain text. A call costs only what its prompt adds to the last one's. */
export interface TextModel {
  kind: 'text';
  write: (writing: Writing, signal: AbortSignal, onToken: (token: string) => void) => Promise<void>;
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
