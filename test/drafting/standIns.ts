import {
  grammarEngine,
  type Completion,
  type GrammarModel,
} from '@/features/drafting/engines/grammarEngine';
import type { TextModel } from '@/features/drafting/engines/model';

import { fixedOdds, fixedReply, fixedText } from './fixedReply';

type Reply = (completion: Completion) => string | Promise<string>;

export const fixed: Reply = ({ grammar }) => fixedReply(grammar);

/** The ways in which a model can fail. */
export const FAILURES: Record<string, Reply> = {
  garbage: () => '}{ ¯\\_(ツ)_/¯ 404',
  refusal: () => "I'm sorry, but I can't help with that.",
  busy: () => Promise.reject(new Error('Context is busy')),
  silent: () => new Promise(() => {}),
};

/** Replaces the fixed reply to the questions whose grammar holds `marker`. */
export function answering(marker: string, reply: Reply): Reply {
  return (completion) => (completion.grammar.includes(marker) ? reply : fixed)(completion);
}

/** A stand-in model behind the real engine. It streams a word each `msPerWord`. */
export function standIn(reply: Reply = fixed, msPerWord = 0) {
  const asked: Completion[] = [];
  const release = jest.fn(async () => {});
  const model: GrammarModel = {
    release,
    async complete(completion, signal, onToken) {
      asked.push(completion);
      let text = '';
      for (const word of (await reply(completion)).split(/(?=\s)/)) {
        if (msPerWord) await new Promise((resume) => setTimeout(resume, msPerWord));
        if (signal.aborted) break;
        text += word;
        onToken(word);
      }
      return text;
    },
  };
  return { engine: grammarEngine(model), asked, release };
}

const BEHAVIOURS = {
  fixed: {},
  garbage: { write: async () => '}{ ¯\\_(ツ)_/¯ 404' },
  refusal: { write: async () => "I'm sorry, but I can't help with that." },
  busy: { write: () => Promise.reject(new Error('Context is busy')) },
  silent: { write: () => new Promise(() => {}) },
  /** Drafts, but says yes to everything, and so fails the trial. */
  weak: { odds: async () => [{ token: ' yes', probability: 0.9 }] },
  /** Fails from its first call. */
  broken: {
    write: () => Promise.reject(new Error('The model stopped short')),
    odds: () => Promise.reject(new Error('The model stopped short')),
  },
} satisfies Record<string, Partial<TextModel>>;

export type Behaviour = keyof typeof BEHAVIOURS;

/** A model with a named behaviour, or a well-behaved one with some of its calls replaced. */
export function standInModel(behaviour: Behaviour | Partial<TextModel> = 'fixed'): TextModel {
  return {
    kind: 'text',
    write: async ({ prompt }) => fixedText(prompt),
    odds: async (prompt) => fixedOdds(prompt),
    release: jest.fn(async () => {}),
    ...(typeof behaviour === 'string' ? BEHAVIOURS[behaviour] : behaviour),
  };
}
