import { z } from 'zod';

import { TEXT_RULES } from '@/features/domain/limits';
import type { BoardSeed } from '@/features/domain/seed';

import { useForm, type Form, type FormOptions } from './useForm';

export const purposeSchema = z.enum(['finding', 'choice']);

const schema = z.object({
  /** These two are absent until typed, so that they follow the chosen template or example. */
  title: z.string().optional(),
  question: z.string().optional(),
  purpose: purposeSchema,
  origin: z.enum(['blank', 'template', 'library']),
  /** The chosen template or example. */
  sourceId: z.string().optional(),
});

export type NewBoardValues = z.infer<typeof schema>;

export const NEW_BOARD_RULES = { title: TEXT_RULES.boardTitle, question: TEXT_RULES.note };

const BLANK: NewBoardValues = { purpose: 'finding', origin: 'blank' };

/** New board's form, which the library and Templates finish when it leads there. */
export function useNewBoardForm(
  saving?: Pick<FormOptions<NewBoardValues>, 'hasProblem' | 'save' | 'onSaved'>,
): Form<NewBoardValues> {
  return useForm({ name: 'new-board', owner: 'none', schema, saved: BLANK, ...saving });
}

/** An example keeps its own kind, since its words were written for it. */
export function withAnswers(
  seed: BoardSeed,
  { title = seed.title, question = seed.question, purpose }: Partial<NewBoardValues>,
): BoardSeed {
  const asked = purpose === 'choice' ? purpose : undefined;
  return { ...seed, title, question, kind: seed.exampleId ? seed.kind : asked };
}
