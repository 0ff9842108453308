import { z } from 'zod';

import { RATING_VALUES, type RatingValue } from '@/features/domain/ratings';
import type { BoardSeed } from '@/features/domain/seed';

import type { DraftBoard } from '../pipeline/types';

const cellSchema = z.object({ value: z.enum(RATING_VALUES), suggested: z.boolean() }).nullable();

/** A draft under review. It is no board until the user creates it. */
export const proposalSchema = z.object({
  title: z.string(),
  hypotheses: z.array(z.object({ title: z.string(), cells: z.array(cellSchema) })),
  evidence: z.array(
    z.object({ title: z.string(), author: z.enum(['description', 'model', 'user']) }),
  ),
  edited: z.boolean(),
});

export type Proposal = z.infer<typeof proposalSchema>;

const SOURCES = {
  description: 'From your description',
  model: 'Suggested by the model. Check that it is true.',
  user: undefined,
};

export function proposalOf({ title, hypotheses, evidence, ratings }: DraftBoard): Proposal {
  return {
    title,
    hypotheses: hypotheses.map((hypothesis, row) => ({
      title: hypothesis,
      cells: evidence.map((_, column) => {
        const value = ratings[row]?.[column];
        return value ? { value, suggested: true } : null;
      }),
    })),
    evidence: evidence.map((each) => ({
      title: each.title,
      author: each.quoted ? 'description' : 'model',
    })),
    edited: false,
  };
}

export function seedOf({ title, hypotheses, evidence }: Proposal): BoardSeed {
  return {
    title,
    hypotheses: hypotheses.map((each) => ({ title: each.title })),
    evidence: evidence.map((each) => ({ title: each.title, source: SOURCES[each.author] })),
    ratings: hypotheses.map(({ cells }) => cells.map((cell) => cell?.value ?? null)),
    suggested: hypotheses.map(({ cells }) => cells.map((cell) => cell?.suggested ?? false)),
  };
}

const without = <T>(items: T[], index: number): T[] => items.filter((_, at) => at !== index);
const changed = <T>(items: T[], index: number, change: (item: T) => T): T[] =>
  items.map((item, at) => (at === index ? change(item) : item));

export type Axis = 'hypotheses' | 'evidence';

export function reword(proposal: Proposal, axis: Axis, index: number, title: string): Proposal {
  if (proposal[axis][index]?.title === title) return proposal;
  return axis === 'hypotheses'
    ? {
        ...proposal,
        hypotheses: changed(proposal.hypotheses, index, (each) => ({ ...each, title })),
      }
    : {
        ...proposal,
        evidence: changed(proposal.evidence, index, () => ({ title, author: 'user' as const })),
      };
}

export function remove(proposal: Proposal, axis: Axis, index: number): Proposal {
  if (axis === 'hypotheses')
    return { ...proposal, hypotheses: without(proposal.hypotheses, index) };
  return {
    ...proposal,
    evidence: without(proposal.evidence, index),
    hypotheses: proposal.hypotheses.map((each) => ({ ...each, cells: without(each.cells, index) })),
  };
}

/** Choosing a rating confirms it, even the one that was suggested. */
export function rate(
  proposal: Proposal,
  row: number,
  column: number,
  value: RatingValue | null,
): Proposal {
  const hypotheses = changed(proposal.hypotheses, row, (each) => ({
    ...each,
    cells: changed(each.cells, column, () => value && { value, suggested: false }),
  }));
  return { ...proposal, hypotheses };
}

export function clearSuggestions(proposal: Proposal): Proposal {
  const hypotheses = proposal.hypotheses.map((each) => ({
    ...each,
    cells: each.cells.map((cell) => (cell?.suggested ? null : cell)),
  }));
  return { ...proposal, hypotheses };
}
