import { z } from 'zod';

import { EVIDENCE, HYPOTHESES } from '@/features/drafting/pipeline/limits';
import { RATING_VALUES } from '@/features/domain/ratings';

import type { Chat } from './desktop';
import type { Method } from './method';

const MAX_TOKENS = 1800;

const INSTRUCTIONS = `Turn the user's situation into an Analysis of Competing Hypotheses board. Reply with JSON only: {"hypotheses": [2 to 6 short rival hypotheses], "evidence": [3 to 10 facts from the situation], "ratings": [{"hypothesis": index from 0, "evidence": index from 0, "value": one of ${RATING_VALUES.join(', ')}}, one for every pair]}`;

// Without a worked example a small model writes noise, which would flatter the pipeline.
const EXAMPLE = {
  situation:
    'My bike has started to squeak. The chain was oiled last week. It is louder when I brake. The front wheel wobbles.',
  reply: JSON.stringify({
    hypotheses: ['The chain is dry', 'The brake pads are worn', 'A wheel bearing is failing'],
    evidence: [
      'The chain was oiled last week',
      'It is louder when I brake',
      'The front wheel wobbles',
    ],
    ratings: [
      ['strongAgainst', 'against', 'neutral'],
      ['neutral', 'strongFor', 'neutral'],
      ['neutral', 'against', 'for'],
    ].flatMap((row, hypothesis) => row.map((value, evidence) => ({ hypothesis, evidence, value }))),
  }).replace(/[:,]/g, '$& '),
};

const text = (content: string): string => JSON.stringify(content);
const list = (item: string, { min, max }: { min: number; max: number }): string =>
  `"[" ${item} (", " ${item}){${min - 1},${max - 1}} "]"`;

const HYPOTHESIS_LIST = list('string', HYPOTHESES);
const RATING_LIST = list('rating', { min: 1, max: HYPOTHESES.max * EVIDENCE.max });

/** The baseline gets a grammar, so that it is not judged on its punctuation. */
const GRAMMAR = [
  `root ::= ${text('{"hypotheses": ')} ${HYPOTHESIS_LIST} ${text(', "evidence": ')} ${list('string', EVIDENCE)} ${text(', "ratings": ')} ${RATING_LIST} "}"`,
  `rating ::= ${text('{"hypothesis": ')} [0-5] ${text(', "evidence": ')} [0-9] ${text(', "value": "')} value ${text('"}')}`,
  `value ::= ${RATING_VALUES.map(text).join(' | ')}`,
  String.raw`string ::= "\"" [^\x00-\x2f:\x5b-\x5d] [^"\\\x00-\x1f]{0,119} "\""`,
].join('\n');

const replySchema = z.object({
  hypotheses: z.array(z.string()),
  evidence: z.array(z.string()),
  ratings: z.array(
    z.object({ hypothesis: z.int(), evidence: z.int(), value: z.enum(RATING_VALUES) }),
  ),
});

/** The obvious way: one prompt that asks for the whole board as JSON. It has no time limit. */
export function baseline(chat: Chat, seed: number): Method {
  const complete = (situation: string, maxTokens: number): Promise<string> =>
    chat({
      messages: [
        { role: 'system', content: INSTRUCTIONS },
        { role: 'user', content: EXAMPLE.situation },
        { role: 'assistant', content: EXAMPLE.reply },
        { role: 'user', content: situation },
      ],
      grammar: GRAMMAR,
      maxTokens,
      temperature: 0.3,
      seed,
    });

  return {
    name: 'one JSON prompt',
    warmUp: () => complete('', 1),
    async run({ text: situation = '' }) {
      const reply = replySchema.parse(JSON.parse(await complete(situation, MAX_TOKENS)));
      const ratings = reply.hypotheses.map((_, row) =>
        reply.evidence.map(
          (__, column) =>
            reply.ratings.find((each) => each.hypothesis === row && each.evidence === column)
              ?.value ?? null,
        ),
      );
      return { ...reply, title: 'Untitled', ratings };
    },
  };
}
