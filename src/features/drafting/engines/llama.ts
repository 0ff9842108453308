import type { CompletionParams, ContextParams, LlamaContext } from 'llama.rn';

import { onAbort } from '@/utils/abort';

import type { Loading, Message } from './engine';
import { CONTEXT_TOKENS, type GrammarModel } from './grammarEngine';

type ChatOptions = Parameters<LlamaContext['getFormattedChat']>[2];

/** The part of llama.rn that the app uses. The evaluation provides it on a desktop. */
export interface Llama {
  getFormattedChat: (
    messages: Message[],
    template: undefined,
    options: ChatOptions,
  ) => Promise<{ prompt: string }>;
  completion: (
    params: CompletionParams,
    onToken: (data: { token: string }) => void,
  ) => Promise<{ text: string }>;
  stopCompletion: () => unknown;
  release: () => Promise<void>;
}

export type InitLlama = (
  params: ContextParams,
  onProgress: (percent: number) => void,
) => Promise<Llama>;

export async function loadLlama(
  initLlama: InitLlama,
  path: string,
  { onProgress }: Pick<Loading, 'onProgress'>,
): Promise<GrammarModel> {
  const llama = await initLlama(
    { model: path, n_ctx: CONTEXT_TOKENS, n_parallel: 1, ctx_shift: false },
    (percent) => onProgress(percent / 100),
  );
  return {
    release: () => llama.release(),
    async complete({ messages, grammar, maxTokens, temperature, seed }, signal, onToken) {
      // Passing `messages` to `completion` would let the chat template replace the grammar.
      const { prompt } = await llama.getFormattedChat(messages, undefined, {
        jinja: true,
        enable_thinking: false,
      });
      if (signal.aborted) return '';
      const stopListening = onAbort(signal, () => llama.stopCompletion());
      try {
        const params = { prompt, grammar, n_predict: maxTokens, temperature, seed };
        return (await llama.completion(params, ({ token }) => onToken(token))).text;
      } finally {
        stopListening();
      }
    },
  };
}
