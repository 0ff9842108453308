import { z } from 'zod';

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

export function templateFromBoard(board: Board, name: string, id: string, now: Date): Template {
  if (board.hypotheses.length === 0) {
    throw new Refusal('Add a {hypothesis} first: a template keeps the {hypotheses} of a board.');
  }
  return {
    id,
    name: checkedText(TEXT_RULES.templateName, name),
    hypotheses: board.hypotheses.map(({ title, falsifier }) => ({ title, falsifier })),
    createdAt: now.toISOString(),
  };
}

export function seedFromTemplate({ name, hypotheses }: Template): BoardSeed {
  return { title: name, hypotheses, evidence: [] };
}

export function withName(template: Template, name: string): Template {
  return { ...template, name: checkedText(TEXT_RULES.templateName, name) };
}
