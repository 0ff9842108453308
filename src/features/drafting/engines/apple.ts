import type { AppleFoundationModels } from '@react-native-ai/apple';
import { z } from 'zod';

import type { Engine, ReplyShape } from './engine';

export type AppleModel = Pick<typeof AppleFoundationModels, 'isAvailable' | 'generateText'>;

/** Without it Apple's model is greedy, and trying again would give the same draft. */
const TOP_K = 40;
const MAX_TOKENS = 300;

const replySchema = z.object({ answers: z.array(z.string()) });

function listSchema(shape: ReplyShape): object {
  switch (shape.kind) {
    case 'lines':
      return {
        description: `Short lines that each begin with "${shape.lead}"`,
        items: { type: 'string' },
        minItems: shape.count,
        maxItems: shape.count,
      };
    case 'words':
      return {
        description: 'One word for each thing asked about, in order',
        items: { type: 'string', enum: shape.options },
        minItems: shape.count,
        maxItems: shape.count,
      };
    case 'numbers':
      return {
        description: 'Line numbers',
        items: { type: 'string', enum: shape.options.map(String) },
        minItems: 1,
        maxItems: shape.max,
      };
  }
}

/** Apple's schemas can't force a line's opening, so one that is missing is supplied. */
function withLead(line: string, lead: string): string {
  return line.toLowerCase().startsWith(lead.toLowerCase())
    ? line
    : lead + line.charAt(0).toLowerCase() + line.slice(1);
}

/** Apple's model can't be stopped or streamed under a schema: callers stop waiting instead. */
export function appleEngine(model: AppleModel): Engine {
  return {
    cachesPrompt: false,
    release: async () => {},
    async ask({ messages, reply, temperature }) {
      const parts = await model.generateText(messages, {
        // One property only, since the bridge loses their order.
        schema: {
          title: 'Reply',
          type: 'object',
          properties: { answers: { type: 'array', ...listSchema(reply) } },
          required: ['answers'],
        },
        maxTokens: MAX_TOKENS,
        ...(temperature > 0 && { temperature: Math.min(1, temperature), topK: TOP_K }),
      });
      const text = parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
      const { answers } = replySchema.parse(JSON.parse(text));
      return reply.kind === 'lines' ? answers.map((line) => withLead(line, reply.lead)) : answers;
    },
  };
}
