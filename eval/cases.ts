import { readFileSync } from 'node:fs';

import { z } from 'zod';

const caseSchema = z.object({
  text: z.string(),
  id: z.string().optional(),
  /** Prompts are only ever adjusted against the tuned half. */
  half: z.enum(['tuned', 'untuned']).optional(),
  /** Model-labelled. A string for each hypothesis: `+` for, `-` against, `.` not clear-cut. */
  clearCut: z
    .object({
      hypotheses: z.array(z.string()),
      evidence: z.array(z.string()),
      signs: z.array(z.string().regex(/^[-+.]+$/)),
    })
    .optional(),
});

export type Case = z.infer<typeof caseSchema>;
export type ClearCut = NonNullable<Case['clearCut']>;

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
