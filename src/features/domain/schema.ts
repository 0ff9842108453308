import { z } from 'zod';

import {
  dayField,
  flagField,
  idField,
  instantField,
  noteField,
  optional,
  textField,
} from './fields';
import {
  MAX_EARLIER_CALLS,
  MAX_EVIDENCE,
  MAX_HYPOTHESES,
  MIN_PRIOR,
  ratingNotesProblem,
  TEXT_RULES,
} from './limits';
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
  /** It keeps its ratings, and they count for nothing. */
  setAside: flagField,
});

export const outcomeSchema = z.enum(['right', 'wrong', 'unclear']);

/** What the person stated on concluding. */
const callSchema = z.object({
  hypothesisId: idField,
  preMortem: textField(TEXT_RULES.argument),
  confidence: z.int().min(0).max(100),
  checkInDate: dayField,
  /** The date first chosen, once the check-in has been postponed. */
  firstCheckInDate: optional(dayField),
  concludedAt: instantField,
  /** What will count as right. */
  rightIf: noteField,
  /** Why this hypothesis. */
  reason: noteField,
});

/** A call that Reopen withdrew. Its hypothesis may since have been changed or deleted. */
export const earlierCallSchema = callSchema.extend({
  hypothesisTitle: textField(TEXT_RULES.hypothesisTitle),
  reopenedAt: instantField,
  reopenNote: noteField,
});

export const conclusionSchema = callSchema.extend({
  reminderId: optional(z.string()),
  outcome: optional(outcomeSchema),
  outcomeNote: noteField,
  resolvedAt: optional(instantField),
  falsifierAppeared: optional(z.boolean()),
  /** After a wrong call: the id of the hypothesis that was true, or `none`. */
  trueHypothesis: optional(z.union([idField, z.literal('none')])),
});

export const MAX_BRANCHES = 100;

/** A board's own fields, without what it holds. */
export const boardFieldsSchema = z.object({
  id: idField,
  title: textField(TEXT_RULES.boardTitle),
  question: noteField,
  bayesMode: z.boolean(),
  createdAt: instantField,
  updatedAt: instantField,
  origin: z.enum(['blank', 'template', 'library', 'ai']),
  /** The pre-mortem of a call withdrawn in format 1, which kept nothing else of it. */
  lastPreMortem: noteField,
  /** Absent on a board that finds out what is true. */
  kind: optional(z.literal('choice')),
  /** The paragraph that it was drafted from. */
  description: noteField,
  /** The library example that it was copied from, until its lesson is dismissed. */
  exampleId: optional(z.string().max(100)),
  /** Every change raises it, Undo included, so that no clock decides which copy is newer. */
  revision: optional(z.int().min(0)),
  /** The revisions at which this copy began to go its own way, oldest first. */
  branches: optional(z.array(z.object({ id: idField, from: z.int().min(0) })).max(MAX_BRANCHES)),
});

const uncheckedBoardSchema = boardFieldsSchema.extend({
  hypotheses: z.array(hypothesisSchema).max(MAX_HYPOTHESES),
  /** In column order. */
  evidence: z.array(evidenceSchema).max(MAX_EVIDENCE),
  conclusion: optional(conclusionSchema),
  /** Oldest first. */
  earlierCalls: optional(z.array(earlierCallSchema).max(MAX_EARLIER_CALLS)),
});

export type Hypothesis = z.infer<typeof hypothesisSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;
export type Conclusion = z.infer<typeof conclusionSchema>;
export type EarlierCall = z.infer<typeof earlierCallSchema>;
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
