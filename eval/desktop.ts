import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ContextParams } from 'llama.rn';

import { loadLlamaModel, type Llama } from '@/features/drafting/engines/llamaModel';
import type { FormModel, TextModel } from '@/features/drafting/engines/model';

const FORM_TOKENS = 300;

export type Chat = (request: {
  messages: { role: 'system' | 'user' | 'assistant'; content: string }[];
  /** In GBNF, llama.cpp's notation for the replies that are allowed. */
  grammar: string;
  maxTokens: number;
  temperature: number;
  seed: number;
}) => Promise<string>;

interface Runtime extends Llama {
  chat: Chat;
  tokensGenerated: () => number;
}

export interface Desktop extends Pick<Runtime, 'chat' | 'tokensGenerated'> {
  model: TextModel;
}

/** The phone's adapter, over the desktop's llama.cpp. */
export async function loadDesktop(path: string, threads: number): Promise<Desktop> {
  // Named at run time: this package is installed on first use, so it may be absent for tsc.
  const { initLlama } = await import(pathToFileURL(join(__dirname, 'runtime', 'index.mjs')).href);
  let runtime!: Runtime;
  const start = async (params: ContextParams, onProgress: unknown): Promise<Runtime> =>
    (runtime = await initLlama({ ...params, n_threads: threads }, onProgress));
  const model = await loadLlamaModel(start, path, { onProgress: () => {} });
  return { model, chat: runtime.chat, tokensGenerated: runtime.tokensGenerated };
}

/** Puts the questions meant for Apple's model to a model that can be measured. */
export function formModel({ model, chat }: Desktop, seed: number): FormModel {
  return {
    kind: 'form',
    release: model.release,
    async fill({ instructions, prompt, count, options, temperature }) {
      const answer =
        options?.map((option) => JSON.stringify(JSON.stringify(option))).join(' | ') ??
        String.raw`"\"" [^"\\\x00-\x1f]+ "\""`;
      const reply = await chat({
        messages: [
          { role: 'system', content: `${instructions}\nReply with a JSON list of strings.` },
          { role: 'user', content: prompt },
        ],
        grammar: `root ::= "[" answer${' ", " answer'.repeat(count - 1)} "]"\nanswer ::= ${answer}`,
        maxTokens: FORM_TOKENS,
        temperature,
        seed,
      });
      return JSON.parse(reply);
    },
  };
}
