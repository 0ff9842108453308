import { z } from 'zod';

import { setQuestion, type NewId } from './board';
import { addEvidence } from './evidence';
import { addHypotheses, addSavedHypotheses } from './hypotheses';
import { TEXT_RULES } from './limits';
import { packRating, RATING_VALUES } from './ratings';
import { checkedNote, checkedText } from './refusal';
import { boardFieldsSchema, evidenceSchema, hypothesisSchema, type Board } from './schema';

/** What a new board starts from, be it blank, a template, an example or a model's draft. */
export const boardSeedSchema = boardFieldsSchema
  .pick({ title: true, question: true, kind: true, description: true, exampleId: true })
  .extend({
    hypotheses: z.array(hypothesisSchema.pick({ title: true, notes: true, falsifier: true })),
    evidence: z.array(
      evidenceSchema
        .pick({ title: true, source: true })
        // Positions in `hypotheses`.
        .extend({ falsifies: z.array(z.int().min(0)).optional() }),
    ),
    /** A row for each hypothesis, a column for each piece of evidence. */
    ratings: z.array(z.array(z.enum(RATING_VALUES).nullable())).optional(),
    /** In the shape of `ratings`: which of them the user has yet to confirm. */
    suggested: z.array(z.array(z.boolean())).optional(),
  });

export type BoardSeed = z.infer<typeof boardSeedSchema>;

export interface NewBoardContext {
  now: Date;
  newId: NewId;
}

export function boardFromSeed(
  seed: BoardSeed,
  origin: Board['origin'],
  { now, newId }: NewBoardContext,
): Board {
  const empty: Board = {
    id: newId(),
    title: checkedText(TEXT_RULES.boardTitle, seed.title),
    bayesMode: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    origin,
    kind: seed.kind,
    description: checkedNote(seed.description),
    exampleId: seed.exampleId,
    hypotheses: [],
    evidence: [],
  };
  const addRows = origin === 'template' ? addSavedHypotheses : addHypotheses;
  const withRows = addRows(setQuestion(empty, seed.question ?? ''), seed.hypotheses, newId);
  const evidence = seed.evidence.map(({ falsifies, ...text }) => ({
    ...text,
    falsifiesHypothesisIds: withRows.hypotheses
      .filter((_, row) => falsifies?.includes(row))
      .map(({ id }) => id),
  }));
  const board = addEvidence(withRows, evidence, newId);
  return {
    ...board,
    hypotheses: board.hypotheses.map((each, row) => ({ ...each, ratings: packRow(seed, row) })),
  };
}

function packRow(seed: BoardSeed, row: number): string {
  return seed.evidence
    .map((_, column) => {
      const value = seed.ratings?.[row]?.[column];
      const suggested = seed.suggested?.[row]?.[column] ?? false;
      return packRating(value ? { value, suggested } : undefined);
    })
    .join('');
}
