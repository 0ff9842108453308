import { z } from 'zod';

import { distinctName } from './distinctName';
import type { Example } from './example';
import { idField, instantField, textField } from './fields';
import { MAX_HYPOTHESES, TEXT_RULES } from './limits';
import { checkedText, Refusal } from './refusal';
import { hypothesisSchema, type Board } from './schema';
import type { BoardSeed } from './seed';

export const templateSchema = z.object({
  id: idField,
  name: textField(TEXT_RULES.templateName),
  hypotheses: z.array(hypothesisSchema.pick({ title: true, falsifier: true })).max(MAX_HYPOTHESES),
  createdAt: instantField,
});

export const templatesSchema = z.array(templateSchema);

export type Template = z.infer<typeof templateSchema>;

/** A name that one of the `others` has gets a number. */
export function templateFromBoard(
  board: Board,
  name: string,
  id: string,
  now: Date,
  others: Template[] = [],
): Template {
  if (board.hypotheses.length === 0) {
    throw new Refusal('Add a {hypothesis} first: a template keeps the {hypotheses} of a board.');
  }
  return {
    id,
    name: distinctName(
      TEXT_RULES.templateName,
      checkedText(TEXT_RULES.templateName, name),
      others.map((each) => each.name),
      (count) => (count > 1 ? ` (${count})` : ''),
    ),
    hypotheses: board.hypotheses.map(({ title, falsifier }) => ({ title, falsifier })),
    createdAt: now.toISOString(),
  };
}

export function seedFromTemplate({ name, hypotheses }: Template): BoardSeed {
  return { title: name, hypotheses, evidence: [] };
}

export function seedFromExample({ id, seed }: Example): BoardSeed {
  return { ...seed, exampleId: id };
}

export function withName(template: Template, name: string): Template {
  return { ...template, name: checkedText(TEXT_RULES.templateName, name, template.name) };
}
