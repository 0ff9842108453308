import { z } from 'zod';

import type { Example } from '@/features/domain/example';
import type { BoardSeed } from '@/features/domain/seed';
import { seedFromTemplate, type Template } from '@/features/domain/template';

export const newBoardFormSchema = z.object({
  title: z.string(),
  question: z.string(),
  origin: z.enum(['blank', 'template', 'library']),
  /** The chosen template or example. */
  sourceId: z.string().optional(),
});

export type NewBoardForm = z.infer<typeof newBoardFormSchema>;

export const EMPTY_FORM: NewBoardForm = { title: '', question: '', origin: 'blank' };

export interface Source {
  id: string;
  label: string;
  seed: BoardSeed;
}

/** What each kind of start can begin from. */
export type Sources = Record<NewBoardForm['origin'], Source[]>;

export function listSources(templates: Template[], examples: Example[]): Sources {
  return {
    blank: [{ id: 'blank', label: 'Blank', seed: { title: '', hypotheses: [], evidence: [] } }],
    template: templates.map((each) => ({
      id: each.id,
      label: each.name,
      seed: seedFromTemplate(each),
    })),
    library: examples.map(({ id, role, seed }) => ({ id, label: role, seed })),
  };
}

/** The first stands in for one that is not chosen yet, or has since been deleted. */
export function chosenSource(
  { origin, sourceId }: NewBoardForm,
  sources: Sources,
): Source | undefined {
  return sources[origin].find(({ id }) => id === sourceId) ?? sources[origin][0];
}

/** The title follows the chosen start until the user writes their own. */
export function withStart(
  form: NewBoardForm,
  start: Pick<NewBoardForm, 'origin' | 'sourceId'>,
  sources: Sources,
): NewBoardForm {
  const next = { ...form, ...start };
  const untouched = form.title === '' || form.title === chosenSource(form, sources)?.seed.title;
  return untouched ? { ...next, title: chosenSource(next, sources)?.seed.title ?? '' } : next;
}

export function seedOf({ title, question }: NewBoardForm, { seed }: Source): BoardSeed {
  return { ...seed, title, question: question.trim() || seed.question };
}
