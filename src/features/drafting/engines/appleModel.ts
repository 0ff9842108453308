import type { AppleFoundationModels } from '@react-native-ai/apple';
import { z } from 'zod';

import type { FormModel } from './model';

export type AppleModule = Pick<typeof AppleFoundationModels, 'isAvailable' | 'generateText'>;

/** Without it Apple's model is greedy, and trying again would give the same draft. */
const TOP_K = 40;
const MAX_TOKENS = 300;

const replySchema = z.object({ answers: z.array(z.string()) });

/** Apple's model can't be stopped under a schema: callers stop waiting instead. */
export function appleModel(apple: AppleModule): FormModel {
  return {
    kind: 'form',
    release: async () => {},
    async fill({ instructions, prompt, count, options, temperature }) {
      const items = { type: 'string', ...(options && { enum: options }) };
      const parts = await apple.generateText(
        [
          { role: 'system', content: instructions },
          { role: 'user', content: prompt },
        ],
        {
          // One property only, since the bridge loses their order.
          schema: {
            title: 'Reply',
            type: 'object',
            properties: { answers: { type: 'array', items, minItems: count, maxItems: count } },
            required: ['answers'],
          },
          maxTokens: MAX_TOKENS,
          ...(temperature > 0 && { temperature: Math.min(1, temperature), topK: TOP_K }),
        },
      );
      const text = parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
      return replySchema.parse(JSON.parse(text)).answers;
    },
  };
}
