import type { TextModel } from '@/features/drafting/engines/model';

import { fixedOdds, fixedText } from './fixedReply';

const BEHAVIOURS = {
  fixed: {},
  garbage: { write: async () => '}{ ¯\\_(ツ)_/¯ 404' },
  refusal: { write: async () => "I'm sorry, but I can't help with that." },
  busy: { write: () => Promise.reject(new Error('Context is busy')) },
  silent: { write: () => new Promise(() => {}) },
  /** Drafts, but has nothing to say of any fact, and so fails the trial. */
  weak: { odds: async () => [{ token: ' say', probability: 0.9 }] },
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
