import { z } from 'zod';

import { EVIDENCE, HYPOTHESES } from '@/features/drafting/pipeline/limits';
import { exchange } from '@/features/drafting/pipeline/prompts';
import type { DraftBoard } from '@/features/drafting/pipeline/types';
import { RATING_VALUES } from '@/features/domain/ratings';

import { NEVER_ABORTED, type Method, type MethodSetup } from './method';

const MAX_TOKENS = 1800;

const INSTRUCTIONS = `Turn the user's situation into an Analysis of Competing Hypotheses board. Reply with JSON only: {"hypotheses": [2 to 6 short rival hypotheses], "evidence": [3 to 10 facts from the situation], "ratings": [{"hypothesis": index from 0, "evidence": index from 0, "value": one of ${RATING_VALUES.join(', ')}}, one for every pair]}`;

// Without a worked example a small model writes noise, which would flatter the pipeline.
const EXAMPLE = exchange(
  'My bike has started to squeak. The chain was oiled last week. It is louder when I brake. The front wheel wobbles.',
  JSON.stringify({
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
);

const text = (content: string): string => JSON.stringify(content);
const list = (item: string, { min, max }: { min: number; max: number }): string =>
  `"[" ${item} (", " ${item}){${min - 1},${max - 1}} "]"`;

/** The baseline gets a grammar too, so that it is not judged on its punctuation. */
function grammar(hypotheses: string, evidence: string, cells: number): string {
  const ratings = list('rating', { min: 1, max: cells });
  return [
    `root ::= ${text('{"hypotheses": ')} ${hypotheses} ${text(', "evidence": ')} ${evidence} ${text(', "ratings": ')} ${ratings} "}"`,
    `rating ::= ${text('{"hypothesis": ')} [0-5] ${text(', "evidence": ')} [0-9] ${text(', "value": "')} value ${text('"}')}`,
    `value ::= ${RATING_VALUES.map(text).join(' | ')}`,
    String.raw`string ::= "\"" [^\x00-\x2f:\x5b-\x5d] [^"\\\x00-\x1f]{0,119} "\""`,
  ].join('\n');
}

const replySchema = z.object({
  hypotheses: z.array(z.string()),
  evidence: z.array(z.string()),
  ratings: z.array(
    z.object({ hypothesis: z.int(), evidence: z.int(), value: z.enum(RATING_VALUES) }),
  ),
});

/** The obvious way: one prompt that asks for the whole board as JSON. It has no time limit. */
export function baseline({ model, seed }: MethodSetup): Method {
  const open = grammar(
    list('string', HYPOTHESES),
    list('string', EVIDENCE),
    HYPOTHESES.max * EVIDENCE.max,
  );
  const complete = (situation: string, rules: string, maxTokens: number): Promise<string> => {
    const messages = [
      { role: 'system', content: INSTRUCTIONS } as const,
      ...EXAMPLE,
      { role: 'user', content: situation } as const,
    ];
    const completion = { messages, grammar: rules, maxTokens, temperature: 0.3, seed };
    return model.complete(completion, NEVER_ABORTED, () => {});
  };

  async function draft(situation: string, rules: string): Promise<DraftBoard> {
    const reply = replySchema.parse(JSON.parse(await complete(situation, rules, MAX_TOKENS)));
    const valueAt = (row: number, column: number): DraftBoard['ratings'][number][number] =>
      reply.ratings.find((each) => each.hypothesis === row && each.evidence === column)?.value ??
      null;
    return {
      title: 'Untitled',
      hypotheses: reply.hypotheses,
      evidence: reply.evidence.map((title) => ({ title, quoted: false })),
      ratings: reply.hypotheses.map((_, row) =>
        reply.evidence.map((__, column) => valueAt(row, column)),
      ),
    };
  }

  return {
    name: 'one JSON prompt',
    warmUp: () => complete('', open, 1),
    draft: (situation) => draft(situation, open),
    async rate(situation, { hypotheses, evidence }) {
      const fixed = (items: string[]): string => text(`[${items.map(text).join(', ')}]`);
      return (
        await draft(
          situation,
          grammar(fixed(hypotheses), fixed(evidence), hypotheses.length * evidence.length),
        )
      ).ratings;
    },
  };
}
