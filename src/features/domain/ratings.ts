export const RATING_VALUES = [
  'strongAgainst',
  'against',
  'neutral',
  'for',
  'strongFor',
  'na',
] as const;

export type RatingValue = (typeof RATING_VALUES)[number];

export interface Rating {
  readonly value: RatingValue;
  /** Proposed by the model and not yet confirmed. It counts in the scores all the same. */
  readonly suggested: boolean;
}

/**
 * A hypothesis's ratings, one character for each evidence column: `.` unrated, `a` to `f` in the
 * order of `RATING_VALUES`, and a capital while suggested. A tap rewrites the whole board, and
 * this keeps the largest one small.
 */
export type PackedRow = string;

export const UNRATED = '.';
export const PACKED_ROW = /^[.a-fA-F]*$/;

export function packRating(rating: Rating | undefined): string {
  if (!rating) return UNRATED;
  return (rating.suggested ? 'ABCDEF' : 'abcdef').charAt(RATING_VALUES.indexOf(rating.value));
}

const ratingByCode = new Map(
  RATING_VALUES.flatMap((value) =>
    [false, true].map((suggested): [string, Rating] => {
      const rating = { value, suggested };
      return [packRating(rating), rating];
    }),
  ),
);

/** Equal ratings are the same object, so a cell can skip a render by identity. */
export function ratingAt(row: PackedRow, column: number): Rating | undefined {
  return ratingByCode.get(row.charAt(column));
}

/** Replaces one column's code, or drops the column when `code` is empty. */
export function spliceRow(row: PackedRow, column: number, code: string): PackedRow {
  return row.slice(0, column) + code + row.slice(column + 1);
}
