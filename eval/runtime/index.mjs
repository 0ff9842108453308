import { Template } from '@huggingface/jinja';
import { getLlama, LlamaGrammarEvaluationState, LlamaLogLevel } from 'node-llama-cpp';

/** llama.rn's defaults, which the app leaves alone. */
const SAMPLING = { topK: 40, topP: 0.95, minP: 0.05 };

/** The calls that the phone's adapter makes of llama.rn, answered by llama.cpp on a desktop. */
export async function initLlama({ model: modelPath, n_ctx, n_threads }, onProgress) {
  const llama = await getLlama({ gpu: false, build: 'never', logLevel: LlamaLogLevel.error });
  const model = await llama.loadModel({
    modelPath,
    onLoadProgress: (fraction) => onProgress(fraction * 100),
  });
  const context = await model.createContext({ contextSize: n_ctx, threads: n_threads });
  const sequence = context.getSequence();
  const source = model.fileInfo.metadata.tokenizer.chat_template;
  if (!source) throw new Error('This model has no chat template. Use an instruction-tuned one.');
  const template = new Template(source);
  let stopped = false;

  return {
    async getFormattedChat(messages, _template, { enable_thinking }) {
      const tokens = { bos_token: model.tokens.bosString, eos_token: model.tokens.eosString };
      return {
        prompt: template.render({
          messages,
          enable_thinking,
          add_generation_prompt: true,
          ...tokens,
        }),
      };
    },

    async completion({ prompt, grammar, n_predict, temperature, seed }, onToken) {
      stopped = false;
      const tokens = model.tokenize(prompt, true);
      if (tokens.length >= n_ctx) throw new Error('Context is full');
      // Keeps the part of the last prompt that this one shares, as llama.rn does.
      await sequence.adaptStateToTokens(tokens.slice(0, -1), false);
      const grammarEvaluationState = new LlamaGrammarEvaluationState({
        model,
        grammar: await llama.createGrammar({ grammar }),
      });
      const options = { ...SAMPLING, temperature, seed, grammarEvaluationState };
      const generated = [];
      let sent = '';
      for await (const token of sequence.evaluate(tokens.slice(sequence.nextTokenIndex), options)) {
        generated.push(token);
        // A character can span tokens.
        const whole = model.detokenize(generated).replace(/\uFFFD+$/, '');
        onToken({ token: whole.slice(sent.length) });
        sent = whole;
        if (stopped || generated.length >= n_predict) break;
      }
      return { text: sent };
    },

    stopCompletion() {
      stopped = true;
    },
    release: () => llama.dispose(),
  };
}
