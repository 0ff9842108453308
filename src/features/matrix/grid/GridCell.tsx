import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { radius } from '@/components/theme';
import type { Rating } from '@/features/journal/ratings';
import type { Evidence } from '@/features/journal/schema';
import { describeRating } from '@/features/vocabulary/describeRating';

import { RatingTile } from '../rating/RatingTile';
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
  width: number;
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
  width,
  open,
}: GridCellProps): ReactNode {
  return (
    <Tappable
      {...gridItem('gridcell', column, tabStop)}
      testID={`cell-${hypothesisId}-${evidence.id}`}
      aria-label={`${hypothesisTitle}, ${evidence.title}: ${describeRating(rating)}${noted ? ', with a note' : ''}`}
      onPress={() => open({ on: 'cell', cell: { hypothesisId, evidenceId: evidence.id } })}
      style={[styles.cell, { width }]}
    >
      <RatingTile rating={rating} noted={noted} greyed={greyed} />
    </Tappable>
  );
});

const styles = StyleSheet.create({ cell: { borderRadius: radius.sm } });
