import { ratingAt, type Rating } from '@/features/domain/ratings';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { describeRating } from '@/features/vocabulary/describeRating';
import { quoted } from '@/utils/text';

import type { MatrixSheet } from '../sheets';
import { columnsScoring, countedColumns } from './lead';

export interface Tile {
  rating: Rating | undefined;
  label: string;
  greyed: boolean;
  leadsTo: MatrixSheet;
}

/** A statement, which opens what makes it true. Each of its tiles opens its own cell. */
export interface Reason {
  label: string;
  detail?: string;
  tiles?: Tile[];
  leadsTo: MatrixSheet;
}

export interface ReasonGroup {
  title: string;
  /** What the group means. */
  note?: string;
  /** Said in place of the note when there are no reasons. Without it, an empty group is not shown. */
  whenEmpty?: string;
  reasons: Reason[];
  /** None of it waits behind "Show more". */
  whole?: boolean;
}

export function tileAt(board: Board, row: Hypothesis, column: number): Tile {
  const { id = '', title, setAside = false } = board.evidence[column] ?? {};
  const rating = ratingAt(row.ratings, column);
  return {
    rating,
    label: `${row.title}, ${title}: ${describeRating(rating)}`,
    greyed: setAside,
    leadsTo: { on: 'cell', cell: { hypothesisId: row.id, evidenceId: id } },
  };
}

export function aboutEvidence(board: Board, column: number): Reason {
  const { id = '', title } = board.evidence[column] ?? {};
  return { label: `${column + 1}. ${title}`, leadsTo: { on: 'evidence', id, kind: 'details' } };
}

/** One cell, with whatever else is known of it. */
export function aboutRating(board: Board, row: Hypothesis, column: number): Reason {
  const evidence = board.evidence[column];
  const tile = tileAt(board, row, column);
  const note = evidence && row.ratingNotes?.[evidence.id];
  const facts = [
    tile.rating?.suggested && 'Suggested',
    evidence?.falsifiesHypothesisIds.includes(row.id) && 'Its falsifier',
    evidence?.source,
    note && `Your note: ${quoted(note)}`,
  ];
  return {
    label: aboutEvidence(board, column).label,
    detail: facts.filter(Boolean).join(' · '),
    tiles: [tile],
    leadsTo: tile.leadsTo,
  };
}

/** The columns of a row's observed falsifiers, which count against it however they are rated. */
export function falsifierColumns(board: Board, { id }: Hypothesis): number[] {
  return countedColumns(board).filter((column) =>
    board.evidence[column]?.falsifiesHypothesisIds.includes(id),
  );
}

export function caseAgainst(board: Board, row: Hypothesis, name: string): ReasonGroup {
  const columns = columnsScoring(board, row, 'refutation');
  const falsifiers = falsifierColumns(board, row)
    .filter((column) => !columns.includes(column))
    .map((column): Reason => ({
      ...aboutRating(board, row, column),
      leadsTo: { on: 'hypothesis', id: row.id, kind: 'falsifier' },
    }));
  return {
    title: `Against ${name}`,
    whenEmpty: 'Nothing counts against it so far.',
    reasons: [...falsifiers, ...columns.map((column) => aboutRating(board, row, column))],
    whole: true,
  };
}
