import { memo, type ReactNode } from 'react';

import type { Mark } from '@/components/ScaleMark';
import type { Rating } from '@/features/domain/ratings';
import type { Evidence } from '@/features/domain/schema';
import { describeRating } from '@/features/vocabulary/describeRating';
import { RATING_MARKS } from '@/features/vocabulary/ratingMarks';

import { NoteDot, SuggestedEdge } from '../rating/RatingTile';
import type { OpenSheet } from '../sheets';
import { CellButton } from './shell/CellButton';

interface GridCellProps {
  hypothesisId: string;
  hypothesisTitle: string;
  evidence: Evidence;
  column: number;
  rating: Rating | undefined;
  noted: boolean;
  greyed: boolean;
  ringed: boolean;
  tabStop: boolean;
  open: OpenSheet;
}

export const GridCell = memo(function GridCell({
  hypothesisId,
  hypothesisTitle,
  evidence,
  column,
  rating,
  noted,
  greyed,
  ringed,
  tabStop,
  open,
}: GridCellProps): ReactNode {
  const usual = rating && RATING_MARKS[rating.value];
  const mark: Mark | undefined = usual && greyed ? { ...usual, step: 'neutral' } : usual;
  return (
    <CellButton
      {...{ mark, ringed, column, tabStop }}
      testID={`cell-${hypothesisId}-${evidence.id}`}
      label={`${hypothesisTitle}, ${evidence.title}: ${describeRating(rating)}${noted ? ', with a note' : ''}`}
      onPress={() => open({ on: 'cell', cell: { hypothesisId, evidenceId: evidence.id } })}
    >
      {mark && rating?.suggested && <SuggestedEdge mark={mark} />}
      {mark && noted && <NoteDot mark={mark} />}
    </CellButton>
  );
});
