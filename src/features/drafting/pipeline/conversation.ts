import { onAbort, unlessAborted } from '@/utils/abort';

import type { Engine, Message, ReplyShape } from '../engines/engine';
import { PREAMBLE } from './preamble';
import { exchange } from './prompts';

interface AskOptions {
  temperature?: number;
  /** Ends the reply early, keeping its finished items, once this holds. */
  enough?: (items: string[]) => boolean;
  /** When to ask `enough` again though no new item has come. */
  recheckAt?: number;
}

export interface Conversation {
  cachesPrompt: boolean;
  /** Whether this share of the time allowed has gone. */
  isPast: (share: number) => boolean;
  ask: (prompt: string, reply: ReplyShape, options?: AskOptions) => Promise<string[]>;
  /** Asks, but settles for what has come once this share of the time has gone. */
  askUntil: (share: number, prompt: string, reply: ReplyShape) => Promise<string[]>;
  /** Keeps an exchange in view for all later questions. */
  remember: (prompt: string, answer: string) => void;
}

interface Setup {
  signal: AbortSignal;
  seed: number;
  timeoutMs: number;
}

/** One draft's questions to a model, against one clock. */
export function converse(engine: Engine, { signal, seed, timeoutMs }: Setup): Conversation {
  const started = Date.now();
  const history: Message[] = [...PREAMBLE];
  let asked = 0;
  let passed = 0;
  const isPast = (share: number): boolean =>
    share <= passed || Date.now() - started >= share * timeoutMs;

  async function ask(
    prompt: string,
    reply: ReplyShape,
    options: AskOptions = {},
  ): Promise<string[]> {
    const { temperature = 0, enough, recheckAt } = options;
    const stop = new AbortController();
    let soFar: string[] = [];
    const hear = (items: string[]): void => {
      if (stop.signal.aborted) return;
      soFar = items;
      if (enough?.(items)) stop.abort();
    };
    const recheck = (share: number): ReturnType<typeof setTimeout> =>
      setTimeout(
        () => {
          // A timer may fire a moment before the clock agrees.
          passed = Math.max(passed, share);
          hear(soFar);
        },
        started + share * timeoutMs - Date.now(),
      );
    const timer = recheckAt && Number.isFinite(timeoutMs) ? recheck(recheckAt) : undefined;
    const stopListening = onAbort(signal, () => stop.abort());
    const messages: Message[] = [...history, { role: 'user', content: prompt }];
    try {
      const question = { messages, reply, temperature, seed: seed + asked++ };
      return await unlessAborted(engine.ask(question, stop.signal, hear), stop.signal);
    } catch (error) {
      if (stop.signal.aborted && !signal.aborted) return soFar;
      throw error;
    } finally {
      clearTimeout(timer);
      stopListening();
    }
  }

  return {
    cachesPrompt: engine.cachesPrompt,
    isPast,
    ask,
    askUntil: async (share, prompt, reply) =>
      isPast(share) ? [] : ask(prompt, reply, { enough: () => isPast(share), recheckAt: share }),
    remember: (prompt, answer) => void history.push(...exchange(prompt, answer)),
  };
}
