import { z } from 'zod';

import type { OutcomeInput } from '@/features/domain/conclusion';
import { outcomeSchema, type Conclusion, type Outcome } from '@/features/domain/schema';

/** The answer that takes back another, on a question that may be left blank. */
export const UNSURE = 'unsure';

export const outcomeAnswersSchema = z.object({
  outcome: outcomeSchema.optional(),
  note: z.string(),
  falsifier: z.enum(['yes', 'no', UNSURE]).optional(),
  /** A hypothesis's id, `none` or `UNSURE`. */
  truth: z.string().optional(),
});

export type OutcomeAnswers = z.infer<typeof outcomeAnswersSchema>;

export function answersOn(conclusion: Conclusion): OutcomeAnswers {
  const { outcome, outcomeNote = '', falsifierAppeared, trueHypothesis } = conclusion;
  const falsifier = falsifierAppeared ? 'yes' : 'no';
  return {
    outcome,
    note: outcomeNote,
    falsifier: falsifierAppeared === undefined ? undefined : falsifier,
    truth: trueHypothesis,
  };
}

export function outcomeInput(
  outcome: Outcome,
  { note, falsifier = UNSURE, truth }: Omit<OutcomeAnswers, 'outcome'>,
): OutcomeInput {
  return {
    outcome,
    outcomeNote: note,
    falsifierAppeared: falsifier === UNSURE ? undefined : falsifier === 'yes',
    trueHypothesis: truth === UNSURE ? undefined : truth,
  };
}
