import { readFileSync } from 'node:fs';

import { z } from 'zod';

const caseSchema = z
  .object({
    /** A description, or the question of a given board. */
    text: z.string().optional(),
    id: z.string().optional(),
    /** Prompts and thresholds are only ever adjusted against the tuned half. */
    half: z.enum(['tuned', 'untuned']).optional(),
    /** With both of these, only the rating step runs. */
    hypotheses: z.array(z.string()).optional(),
    evidence: z.array(z.string()).optional(),
    kind: z.string().optional(),
    /** Model-labelled, a row a hypothesis: `+` for, `-` against, `0` irrelevant, `.` open. */
    signs: z.array(z.string().regex(/^[-+0.]+$/)).optional(),
    /** The position of the true hypothesis, or the best option. */
    truth: z.int().optional(),
  })
  .refine(({ text, hypotheses, evidence }) => text !== undefined || (hypotheses && evidence));

export type Case = z.infer<typeof caseSchema>;

export function readCases(path: string): Case[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (!line.trim()) return [];
      try {
        return [caseSchema.parse(JSON.parse(line))];
      } catch {
        throw new Error(`${path}, line ${index + 1}: expected JSON such as {"text": "…"}.`);
      }
    });
}
