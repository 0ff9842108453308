import { z } from 'zod';

import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import { RATING_VALUES } from '@/features/domain/ratings';
import type { BoardSeed } from '@/features/domain/seed';
import { newId } from '@/utils/ids';

import type { DraftBoard } from '../pipeline/contract';
import { plainKindOf } from '../pipeline/frame';
import { defaultEvidence, splitSentences, type Sentence } from '../pipeline/sentences';

export const ratingSchema = z.object({ value: z.enum(RATING_VALUES), suggested: z.boolean() });

const itemSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Its place in a review left by format 1, which kept a half-typed title under that. */
  format1Place: z.int().optional(),
});

const hypothesisSchema = itemSchema.extend({
  /** False for what the person wrote or rewrote, which is theirs to rate. */
  takesSuggestions: z.boolean(),
  /** By evidence id. Null where the person cleared the cell, so that it stays clear. */
  cells: z.record(z.string(), ratingSchema.nullable()),
});

const evidenceSchema = itemSchema.extend({
  /** A whole sentence of the description, part of one, the model's question, or a rewording. */
  origin: z.enum(['sentence', 'fragment', 'check', 'person']),
  /** Where in the description it came from. */
  start: z.number().optional(),
  /** The model has had its say on it. */
  answered: z.boolean().optional(),
});

/** A draft under review. It is no board until the person creates it. */
export const proposalSchema = z.object({
  title: z.string(),
  kind: z.enum(['question', 'choice']),
  description: z.string(),
  hypotheses: z.array(hypothesisSchema),
  evidence: z.array(evidenceSchema),
  edited: z.boolean(),
  /** It was left by format 1, whose suggestions are not kept. */
  lostSuggestions: z.boolean().optional(),
});

export type Proposal = z.infer<typeof proposalSchema>;
export type ProposedHypothesis = z.infer<typeof hypothesisSchema>;
export type ProposedEvidence = z.infer<typeof evidenceSchema>;

const SOURCES: Record<ProposedEvidence['origin'], string | undefined> = {
  sentence: 'From your description',
  fragment: 'From your description',
  check: 'Asked by the model',
  person: undefined,
};

/** Its id is its place in the description, so that using it again brings back its ratings. */
export function evidenceOf({ start, title }: Sentence): ProposedEvidence {
  return { id: `sentence-${start}`, title, origin: 'sentence', start };
}

export function proposalOf(description: string, draft: DraftBoard): Proposal {
  const used = splitSentences(description).filter((_, at) => draft.sentences.includes(at));
  return {
    title: draft.title,
    kind: draft.kind,
    description,
    hypotheses: draft.hypotheses.map((title) => ({
      id: newId(),
      title,
      takesSuggestions: true,
      cells: {},
    })),
    evidence: [
      ...used.map(evidenceOf),
      ...draft.checks.map((title) => ({ id: newId(), title, origin: 'check' as const })),
    ],
    edited: false,
  };
}

/** The sentences as evidence, and the person's own last question as the title if it fits. */
export function proposalWithoutModel(description: string): Proposal {
  const sentences = splitSentences(description);
  const questions = sentences.filter(
    ({ isQuestion, title }) => isQuestion && !textProblem(TEXT_RULES.boardTitle, title),
  );
  const title = questions.at(-1)?.title ?? '';
  return proposalOf(description, {
    title,
    kind: plainKindOf(title || description) ?? 'question',
    hypotheses: [],
    sentences: defaultEvidence(sentences),
    checks: [],
  });
}

export function boardKindOf(kind: Proposal['kind']): BoardSeed['kind'] {
  return kind === 'choice' ? kind : undefined;
}

export function seedOf({ title, kind, description, hypotheses, evidence }: Proposal): BoardSeed {
  const rows = hypotheses.map(({ cells }) => evidence.map(({ id }) => cells[id]));
  return {
    title,
    kind: boardKindOf(kind),
    description,
    hypotheses: hypotheses.map((each) => ({ title: each.title })),
    evidence: evidence.map((each) => ({ title: each.title, source: SOURCES[each.origin] })),
    ratings: rows.map((row) => row.map((cell) => cell?.value ?? null)),
    suggested: rows.map((row) => row.map((cell) => cell?.suggested ?? false)),
  };
}
