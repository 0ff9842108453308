import { ratingAt } from '@/features/domain/ratings';
import type { Board, Hypothesis } from '@/features/domain/schema';

import { columnsScoring, countedColumns, pointsAt, unratedColumns } from '../why/lead';
import {
  aboutRating,
  caseAgainst,
  falsifierColumns,
  type Reason,
  type ReasonGroup,
} from '../why/reason';

/** Each of a hypothesis's cells once, those against it first. */
export function caseFor(board: Board, row: Hypothesis): ReasonGroup[] {
  if (board.evidence.length === 0) return [];
  const falsifiers = falsifierColumns(board, row);
  const about = (columns: number[]): Reason[] =>
    columns
      .filter((column) => !falsifiers.includes(column))
      .map((column) => aboutRating(board, row, column));
  const neither = countedColumns(board).filter((column) => {
    const { refutation, support } = pointsAt(row, column);
    return ratingAt(row.ratings, column) && refutation + support === 0;
  });
  const aside = board.evidence.flatMap(({ setAside }, column) => (setAside ? column : []));
  return [
    caseAgainst(board, row, 'it'),
    { title: 'For it', reasons: about(columnsScoring(board, row, 'support')) },
    { title: 'Unrated', reasons: about(unratedColumns(board, row)) },
    { title: 'Neither way', reasons: about(neither) },
    { title: 'Set aside', reasons: about(aside) },
  ];
}
