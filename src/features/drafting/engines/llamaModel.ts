import type { CompletionParams, ContextParams, NativeCompletionResult } from 'llama.rn';

import { onAbort } from '@/utils/abort';

import { BATCH_TOKENS, CONTEXT_TOKENS, ODDS_TOKENS, type Loading, type TextModel } from './model';

export type LlamaResult = Pick<
  NativeCompletionResult,
  'text' | 'stopped_eos' | 'stopped_limit' | 'stopped_word' | 'completion_probabilities'
>;

/** The part of llama.rn that the app uses. The evaluation provides it on a desktop. */
export interface Llama {
  completion: (params: CompletionParams) => Promise<LlamaResult>;
  stopCompletion: () => unknown;
  release: () => Promise<void>;
}

export type InitLlama = (
  params: ContextParams,
  onProgress: (percent: number) => void,
) => Promise<Llama>;

// llama.rn keeps each sampling setting for later calls, so both kinds of call set them all.
const WRITING = { n_probs: 0, top_k: 40, top_p: 0.95, min_p: 0.05, stop: ['\n'] };
/** Odds are taken after the samplers. Keeping only the likeliest leaves their ratios as they are. */
const READING = { n_probs: ODDS_TOKENS, top_k: ODDS_TOKENS, top_p: 1, min_p: 0, temperature: 1 };

export async function loadLlamaModel(
  initLlama: InitLlama,
  path: string,
  { onProgress }: Pick<Loading, 'onProgress'>,
): Promise<TextModel> {
  const llama = await initLlama(
    {
      model: path,
      n_ctx: CONTEXT_TOKENS,
      n_batch: BATCH_TOKENS,
      n_ubatch: BATCH_TOKENS,
      n_parallel: 1,
      ctx_shift: false,
    },
    (percent) => onProgress(percent / 100),
  );

  async function complete(params: CompletionParams, signal: AbortSignal): Promise<LlamaResult> {
    const stopListening = onAbort(signal, () => llama.stopCompletion());
    const result = await llama.completion(params).finally(stopListening);
    // Once iOS has refused it the GPU, a context resolves every call with no reason for stopping.
    if (!(result.stopped_eos || result.stopped_limit || result.stopped_word))
      throw new Error('The model stopped short');
    return result;
  }

  return {
    kind: 'text',
    release: () => llama.release(),
    async write({ maxTokens, ...writing }, signal) {
      return (await complete({ ...WRITING, ...writing, n_predict: maxTokens }, signal)).text;
    },
    async odds(prompt, signal) {
      const result = await complete({ ...READING, prompt, n_predict: 1 }, signal);
      // The list is never cleared, so it begins with the odds of earlier calls.
      const likeliest = result.completion_probabilities?.at(-1)?.probs ?? [];
      return likeliest.map(({ tok_str, prob }) => ({ token: tok_str, probability: prob }));
    },
  };
}
