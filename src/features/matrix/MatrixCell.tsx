import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { radius, useTheme } from '@/components/theme';
import { ratingAt } from '@/features/domain/ratings';
import type { Evidence } from '@/features/domain/schema';
import { useCellDrawing, type CellDrawing } from '@/features/ratings/useCellDrawing';
import { describeRating } from '@/features/vocabulary/describeRating';
import { RATING_MARKS } from '@/features/vocabulary/ratingMarks';

import type { Matrix } from './matrixStore';

const DOT = 6;

interface MatrixCellProps extends Pick<CellDrawing, 'role'> {
  matrix: Matrix;
  hypothesisId: string;
  hypothesisTitle: string;
  active: boolean;
  evidence: Evidence;
  column: number;
  /** Where its line has placed it, for the dot that marks a note. */
  left: number;
  width: number;
}

/** A cell of either view. It follows its own rating, so a tap renders no row. */
export const MatrixCell = memo(function MatrixCell({
  matrix,
  hypothesisId,
  hypothesisTitle,
  active,
  evidence,
  column,
  left,
  width,
  ...roles
}: MatrixCellProps): ReactNode {
  const evidenceId = evidence.id;
  // One short string, so that the cell renders only when its look changes.
  const look = useStore(matrix.ofRow(hypothesisId), ({ hypotheses, cell }) => {
    const row = hypotheses.get(hypothesisId);
    const ringed = cell?.evidenceId === evidenceId && cell.hypothesisId === hypothesisId;
    return `${row?.ratings[column] ?? ''}${row?.ratingNotes?.[evidenceId] ? '*' : ''}${ringed ? '!' : ''}`;
  });
  const rating = ratingAt(look, 0);
  const noted = look.includes('*');
  const greyed = !active || evidence.setAside;
  const { scale, colors } = useTheme();

  const drawing = useCellDrawing({
    ...roles,
    rating,
    greyed,
    ringed: look.includes('!'),
    testID: `cell-${hypothesisId}-${evidenceId}`,
    label: `${hypothesisTitle}, ${evidence.title}: ${describeRating(rating)}${noted ? ', with a note' : ''}${evidence.setAside ? ', set aside' : ''}`,
    onPress: () => matrix.sheets.open({ on: 'cell', cell: { hypothesisId, evidenceId } }),
    style: { width, flexShrink: 0 },
  });
  const filled = rating && !rating.suggested && !greyed;
  return (
    <>
      {drawing}
      {noted && (
        <View
          style={{
            position: 'absolute',
            top: DOT,
            left: left + width - 2 * DOT,
            width: DOT,
            height: DOT,
            borderRadius: radius.round,
            pointerEvents: 'none',
            backgroundColor: filled ? scale[RATING_MARKS[rating.value].step].glyph : colors.muted,
          }}
        />
      )}
    </>
  );
});
