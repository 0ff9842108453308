import { z } from 'zod';

import { dayField, idField, instantField, noteField, optional, textField } from './fields';
import { MAX_EVIDENCE, MAX_HYPOTHESES, MIN_PRIOR, ratingNotesProblem, TEXT_RULES } from './limits';
import { PACKED_ROW, ratingAt } from './ratings';

export const hypothesisSchema = z.object({
  id: idField,
  title: textField(TEXT_RULES.hypothesisTitle),
  notes: noteField,
  falsifier: noteField,
  prior: optional(z.number().min(MIN_PRIOR).max(1)),
  status: z.enum(['active', 'ruledOut']),
  steelMan: optional(textField(TEXT_RULES.argument)),
  ruledOutAt: optional(instantField),
  order: z.int(),
  ratings: z.string().regex(PACKED_ROW),
  /** By evidence id. Only a rated cell has a note. */
  ratingNotes: optional(z.record(idField, textField(TEXT_RULES.note))),
});

export const evidenceSchema = z.object({
  id: idField,
  title: textField(TEXT_RULES.evidenceTitle),
  source: noteField,
  observedAt: optional(dayField),
  falsifiesHypothesisIds: z.array(idField),
});

export const outcomeSchema = z.enum(['right', 'wrong', 'unclear']);

export const conclusionSchema = z.object({
  hypothesisId: idField,
  preMortem: textField(TEXT_RULES.argument),
  confidence: z.int().min(0).max(100),
  checkInDate: dayField,
  /** The date first chosen, once the check-in has been postponed. */
  firstCheckInDate: optional(dayField),
  reminderId: optional(z.string()),
  concludedAt: instantField,
  outcome: optional(outcomeSchema),
  outcomeNote: noteField,
  resolvedAt: optional(instantField),
  falsifierAppeared: optional(z.boolean()),
  /** After a wrong call: the id of the hypothesis that was true, or `none`. */
  trueHypothesis: optional(z.union([idField, z.literal('none')])),
});

/** A board's own fields, without what it holds. */
export const boardFieldsSchema = z.object({
  id: idField,
  title: textField(TEXT_RULES.boardTitle),
  question: noteField,
  bayesMode: z.boolean(),
  createdAt: instantField,
  updatedAt: instantField,
  origin: z.enum(['blank', 'template', 'library', 'ai']),
  /** Kept by Reopen as the next conclusion's starting text. */
  lastPreMortem: noteField,
});

const uncheckedBoardSchema = boardFieldsSchema.extend({
  hypotheses: z.array(hypothesisSchema).max(MAX_HYPOTHESES),
  /** In column order. */
  evidence: z.array(evidenceSchema).max(MAX_EVIDENCE),
  conclusion: optional(conclusionSchema),
});

export type Hypothesis = z.infer<typeof hypothesisSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;
export type Conclusion = z.infer<typeof conclusionSchema>;
export type Board = z.infer<typeof uncheckedBoardSchema>;

export const boardSchema = uncheckedBoardSchema.superRefine((board, context) => {
  for (const message of contradictions(board)) context.addIssue({ code: 'custom', message });
});

function* contradictions({ hypotheses, evidence, conclusion }: Board): Generator<string> {
  const rows = new Map(hypotheses.map((hypothesis) => [hypothesis.id, hypothesis]));
  const columns = new Map(evidence.map(({ id }, column) => [id, column]));
  if (rows.size < hypotheses.length || columns.size < evidence.length) yield 'An id is used twice.';
  const tooLong = ratingNotesProblem(hypotheses);
  if (tooLong) yield tooLong;

  for (const { id, ratings, ratingNotes, status, steelMan } of hypotheses) {
    if (ratings.length !== evidence.length) yield `Hypothesis ${id} has the wrong number of cells.`;
    if (status === 'ruledOut' && !steelMan) yield `Hypothesis ${id} is ruled out with no steelMan.`;
    if (Object.keys(ratingNotes ?? {}).some((key) => !ratingAt(ratings, columns.get(key) ?? -1))) {
      yield `Hypothesis ${id} has a note on a cell with no rating.`;
    }
  }
  for (const { id, falsifiesHypothesisIds } of evidence) {
    if (falsifiesHypothesisIds.some((falsified) => !rows.has(falsified))) {
      yield `Evidence ${id} falsifies a hypothesis that is not on its board.`;
    }
  }
  if (!conclusion) return;
  const { hypothesisId, outcome, resolvedAt, trueHypothesis } = conclusion;
  if (rows.get(hypothesisId)?.status !== 'active') {
    yield 'The conclusion does not name an active hypothesis of its board.';
  }
  if (!outcome !== !resolvedAt) yield 'The conclusion has only one of outcome and resolvedAt.';
  if (trueHypothesis && trueHypothesis !== 'none' && !rows.has(trueHypothesis)) {
    yield 'The conclusion names a true hypothesis that is not on its board.';
  }
  if (trueHypothesis && (outcome !== 'wrong' || trueHypothesis === hypothesisId)) {
    yield 'The conclusion names a true hypothesis that contradicts its outcome.';
  }
}
