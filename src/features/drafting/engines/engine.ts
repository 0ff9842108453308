export interface Message {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** The only replies that a model is allowed. Each reads as a list of strings. */
export type ReplyShape =
  /** Short lines that each begin with `lead`. */
  | { kind: 'lines'; count: number; lead: string; maxLength: number }
  /** `count` words from `options`, which differ in their first letter. */
  | { kind: 'words'; count: number; options: readonly string[] }
  /** Some of `options`, in order. */
  | { kind: 'numbers'; options: readonly number[]; max: number };

export interface Question {
  messages: Message[];
  reply: ReplyShape;
  temperature: number;
  seed: number;
}

/** A loaded model. */
export interface Engine {
  /** Whether a question costs only the part of its prompt that differs from the last one. */
  cachesPrompt: boolean;
  /** `onItems` hears the finished items so far, where the engine streams. */
  ask: (
    question: Question,
    signal: AbortSignal,
    onItems: (items: string[]) => void,
  ) => Promise<string[]>;
  release: () => Promise<void>;
}

export interface Loading {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}
