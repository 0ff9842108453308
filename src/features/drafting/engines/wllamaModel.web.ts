import wasmUrl from '@wllama/wllama/esm/wasm/wllama.wasm';
import { z } from 'zod';

import { onAbort } from '@/utils/abort';

import { BATCH_TOKENS, CONTEXT_TOKENS, ODDS_TOKENS, type Loading, type TextModel } from './model';

/** All of a few cores, or half of many, since the rest are often shared or slow. */
const threadCount = (cores: number): number => Math.max(Math.min(cores, 4), Math.floor(cores / 2));

const ignore = (): void => {};
/** The engine's messages can quote the prompt. */
const SILENT = { debug: ignore, log: ignore, warn: ignore, error: ignore };

/** What wllama sends, which is not what its types say. Half of a character comes with no odds. */
const logprobsSchema = z
  .object({
    content: z.array(
      z.object({ top_logprobs: z.array(z.object({ token: z.string(), logprob: z.number() })) }),
    ),
  })
  .nullish();

export async function loadWllamaModel(file: Blob, { signal }: Loading): Promise<TextModel> {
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
    });
  } catch (error) {
    await wllama.exit();
    throw error;
  } finally {
    stopListening();
  }
  const cached = { cache_prompt: true };
  return {
    kind: 'text',
    release: () => wllama.exit(),
    async write({ maxTokens, ...writing }, abortSignal) {
      let text = '';
      await wllama.createCompletion({
        ...writing,
        ...cached,
        max_tokens: maxTokens,
        stop: ['\n'],
        abortSignal,
        stream: true,
        onData: ({ choices }) => void (text += choices[0]?.text ?? ''),
      });
      return text;
    },
    async odds(prompt, abortSignal) {
      const { choices } = await wllama.createCompletion({
        ...cached,
        prompt,
        max_tokens: 1,
        temperature: 0,
        logprobs: ODDS_TOKENS,
        n_probs: ODDS_TOKENS,
        abortSignal,
      });
      const likeliest = logprobsSchema.parse(choices[0]?.logprobs)?.content[0]?.top_logprobs ?? [];
      return likeliest.map(({ token, logprob }) => ({ token, probability: Math.exp(logprob) }));
    },
  };
}
