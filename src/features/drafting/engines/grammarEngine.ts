import type { Engine, Message } from './engine';
import { grammarFor, readItems, tokenLimit } from './grammar';

/** Room for the worked examples, the longest description and a reply. */
export const CONTEXT_TOKENS = 3072;

export interface Completion {
  messages: Message[];
  grammar: string;
  maxTokens: number;
  temperature: number;
  seed: number;
}

/** llama.cpp behind one of its bindings. */
export interface GrammarModel {
  complete: (
    completion: Completion,
    signal: AbortSignal,
    onToken: (token: string) => void,
  ) => Promise<string>;
  release: () => Promise<void>;
}

export function grammarEngine(model: GrammarModel): Engine {
  // A stopped completion takes a moment to end, and llama.cpp refuses another until it has.
  let idle: Promise<unknown> = Promise.resolve();
  return {
    cachesPrompt: true,
    release: model.release,
    ask({ reply, ...question }, signal, onItems) {
      const answer = idle.then(async () => {
        if (signal.aborted) return [];
        let streamed = '';
        const completion = {
          ...question,
          grammar: grammarFor(reply),
          maxTokens: tokenLimit(reply),
        };
        const text = await model.complete(completion, signal, (token) => {
          streamed += token;
          if (/\s/.test(token)) onItems(readItems(reply, streamed, true));
        });
        return readItems(reply, text, signal.aborted);
      });
      idle = answer.catch(() => undefined);
      return answer;
    },
  };
}
