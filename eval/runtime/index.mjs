import { Template } from '@huggingface/jinja';
import { getLlama, LlamaGrammarEvaluationState, LlamaLogLevel } from 'node-llama-cpp';

/** llama.rn's defaults. */
const SAMPLING = { topK: 40, topP: 0.95, minP: 0.05 };

/** The calls that the phone's adapter makes of llama.rn, answered by llama.cpp on a desktop. */
export async function initLlama({ model: modelPath, n_ctx, n_batch, n_threads }, onProgress) {
  const llama = await getLlama({ gpu: false, build: 'never', logLevel: LlamaLogLevel.error });
  const model = await llama.loadModel({
    modelPath,
    onLoadProgress: (fraction) => onProgress(fraction * 100),
  });
  const newSequence = async () => {
    const options = { contextSize: n_ctx, batchSize: n_batch, threads: n_threads };
    return (await model.createContext({ ...options, flashAttention: false })).getSequence();
  };
  const main = await newSequence();
  // A cache of its own, so that the baseline and the pipeline don't evict each other's examples.
  let chatting;
  let stopped = false;
  let generated = 0;

  /** Keeps the part of the last prompt that this one shares, as llama.rn does. */
  async function unread(sequence, prompt) {
    stopped = false;
    const tokens = model.tokenize(prompt, true);
    if (tokens.length >= n_ctx) throw new Error('Context is full');
    await sequence.adaptStateToTokens(tokens.slice(0, -1), false);
    return tokens.slice(sequence.nextTokenIndex);
  }

  async function write(sequence, prompt, maxTokens, options, stop) {
    const tokens = [];
    for await (const token of sequence.evaluate(await unread(sequence, prompt), options)) {
      generated += 1;
      tokens.push(token);
      const [text, after] = model.detokenize(tokens).split(stop);
      if (after !== undefined) return { text, stopped_word: true };
      if (stopped) return { text };
      if (tokens.length >= maxTokens) return { text, stopped_limit: true };
    }
    return { text: model.detokenize(tokens), stopped_eos: true };
  }

  async function odds(prompt, count, options) {
    const tokens = await unread(main, prompt);
    const last = [tokens.pop(), { generateNext: { probabilities: true, options } }];
    const { next } = (await main.controlledEvaluate([...tokens, last])).at(-1);
    const probs = [...next.probabilities]
      .slice(0, count)
      .map(([token, prob]) => ({ tok_str: model.detokenize([token], true), prob }));
    return { text: '', stopped_limit: true, completion_probabilities: [{ content: '', probs }] };
  }

  return {
    completion({ prompt, n_predict, n_probs, top_k, top_p, min_p, temperature, seed, stop }) {
      const options = { topK: top_k, topP: top_p, minP: min_p, temperature, seed };
      return n_probs > 0
        ? odds(prompt, n_probs, options)
        : write(main, prompt, n_predict, options, stop[0]);
    },
    stopCompletion() {
      stopped = true;
    },
    release: () => llama.dispose(),

    tokensGenerated: () => generated,
    async chat({ messages, grammar, maxTokens, temperature, seed }) {
      const source = model.fileInfo.metadata.tokenizer.chat_template;
      if (!source) throw new Error('This model has no chat template.');
      const prompt = new Template(source).render({
        messages,
        enable_thinking: false,
        add_generation_prompt: true,
        bos_token: model.tokens.bosString,
        eos_token: model.tokens.eosString,
      });
      const grammarEvaluationState = new LlamaGrammarEvaluationState({
        model,
        grammar: await llama.createGrammar({ grammar }),
      });
      const options = { ...SAMPLING, temperature, seed, grammarEvaluationState };
      chatting ??= await newSequence();
      return (await write(chatting, prompt, maxTokens, options)).text;
    },
  };
}
