import { RATING_VALUES, type RatingValue } from '@/features/domain/ratings';
import { RATING_LABELS } from '@/features/vocabulary/labels';
import { RATING_MARKS } from '@/features/vocabulary/ratingMarks';

/** As published matrices have them: C for consistent, I for inconsistent. */
const LETTERS: Record<RatingValue, string> = {
  strongAgainst: 'II',
  against: 'I',
  neutral: 'N',
  for: 'C',
  strongFor: 'CC',
  na: 'NA',
};

function spelling(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/[−–]/g, '-');
}

const BY_SPELLING = new Map(
  RATING_VALUES.flatMap((value) =>
    [LETTERS[value], RATING_LABELS[value], RATING_MARKS[value].glyph].map(
      (written): [string, RatingValue] => [spelling(written), value],
    ),
  ),
);

export function readRating(cell: string): RatingValue | undefined {
  return BY_SPELLING.get(spelling(cell));
}

/** Answers such as Y and N, or 1 and 0, whose no would pass for Neutral. */
export function isYesOrNo(cells: string[]): boolean {
  const hasYes = cells.some((cell) => /^(?:y|yes|1)$/i.test(cell));
  return (
    hasYes &&
    cells.map(readRating).every((value) => !value || value === 'neutral' || value === 'na')
  );
}

/** Neither a rating nor the lack of one. */
export function isUnreadable(cell: string): boolean {
  return !['', 'unrated'].includes(spelling(cell)) && !readRating(cell);
}
