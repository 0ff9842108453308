import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MarkGlyph, useMarkBox, type Mark } from '@/components/ScaleMark';
import { Tappable } from '@/components/Tappable';
import { size } from '@/components/theme';
import type { Rating } from '@/features/journal/ratings';
import type { Evidence } from '@/features/journal/schema';
import { describeRating } from '@/features/vocabulary/describeRating';
import { RATING_MARKS } from '@/features/vocabulary/ratingMarks';

import { NoteDot, SuggestedEdge } from '../rating/RatingTile';
import type { OpenSheet } from '../sheets';
import { gridItem } from './shell/gridItem';

interface GridCellProps {
  hypothesisId: string;
  hypothesisTitle: string;
  evidence: Evidence;
  column: number;
  rating: Rating | undefined;
  noted: boolean;
  greyed: boolean;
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
  tabStop,
  open,
}: GridCellProps): ReactNode {
  const usual = rating && RATING_MARKS[rating.value];
  const mark: Mark | undefined = usual && greyed ? { ...usual, step: 'neutral' } : usual;
  const box = useMarkBox(mark);
  return (
    <Tappable
      {...gridItem('gridcell', column, tabStop)}
      testID={`cell-${hypothesisId}-${evidence.id}`}
      aria-label={`${hypothesisTitle}, ${evidence.title}: ${describeRating(rating)}${noted ? ', with a note' : ''}`}
      onPress={() => open({ on: 'cell', cell: { hypothesisId, evidenceId: evidence.id } })}
      style={[box, styles.cell]}
    >
      {mark && <MarkGlyph mark={mark} />}
      {mark && rating?.suggested && <SuggestedEdge mark={mark} />}
      {mark && noted && <NoteDot mark={mark} />}
    </Tappable>
  );
});

// From a basis of nothing, an unrated cell's border would make it wider than a rated one.
const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: size.target } });
