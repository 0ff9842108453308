import wasmUrl from '@wllama/wllama/esm/wasm/wllama.wasm';

import { onAbort } from '@/utils/abort';

import type { Loading } from './engine';
import { CONTEXT_TOKENS, type GrammarModel } from './grammarEngine';

/** A reply can only be stopped between batches of the prompt. */
const BATCH_TOKENS = 32;

/** All of a few cores, or half of many, since the rest are often shared or slow. */
const threadCount = (cores: number): number => Math.max(Math.min(cores, 4), Math.floor(cores / 2));

const ignore = (): void => {};
/** The engine's messages can quote the prompt. */
const SILENT = { debug: ignore, log: ignore, warn: ignore, error: ignore };

export async function loadWllama(file: Blob, { signal }: Loading): Promise<GrammarModel> {
  const { Wllama } = await import('@wllama/wllama');
  if (signal.aborted) throw new Error('Aborted');
  const wllama = new Wllama({ default: wasmUrl }, { logger: SILENT, suppressNativeLog: true });
  // The build for older browsers would come from a CDN.
  wllama.setCompat(null);
  const stopListening = onAbort(signal, () => void wllama.exit());
  try {
    await wllama.loadModel([file], {
      n_ctx: CONTEXT_TOKENS,
      n_batch: BATCH_TOKENS,
      n_parallel: 1,
      n_threads: threadCount(navigator.hardwareConcurrency),
      jinja: true,
      default_template_kwargs: { enable_thinking: false },
    });
  } catch (error) {
    await wllama.exit();
    throw error;
  } finally {
    stopListening();
  }
  return {
    release: () => wllama.exit(),
    async complete({ maxTokens, ...completion }, abortSignal, onToken) {
      let text = '';
      await wllama.createChatCompletion({
        ...completion,
        max_tokens: maxTokens,
        cache_prompt: true,
        abortSignal,
        stream: true,
        onData({ choices }) {
          const token = choices[0]?.delta.content;
          if (!token) return;
          text += token;
          onToken(token);
        },
      });
      return text;
    },
  };
}
