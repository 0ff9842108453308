import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '@/components/platform/textSize';
import { space } from '@/components/theme';
import type { Evidence } from '@/features/domain/schema';
import { cellHeight } from '@/features/ratings/useCellDrawing';

import { MatrixCell } from '../MatrixCell';
import { CELL_GAP, GUTTER, type Columns, type Span } from './geometry';
import { RowHeading, type RowHeadingProps } from './RowHeading';
import { gridRole } from './shell/gridRole';
import { RowFrame } from './shell/Scroller';

/** `start` and `end` are the columns to mount. */
interface GridRowProps extends RowHeadingProps, Span {
  evidence: Evidence[];
  columns: Columns;
}

// The compiler does not memoise the items of a list.
export const GridRow = memo(function GridRow({
  matrix,
  row,
  readOnly,
  bayes,
  evidence,
  start,
  end,
  columns: { pitch, viewWidth },
}: GridRowProps): ReactNode {
  const height = cellHeight(useTextScale());
  return (
    <RowFrame
      id={row.id}
      highlighted={row.place.leading}
      viewWidth={viewWidth}
      heading={<RowHeading matrix={matrix} row={row} readOnly={readOnly} bayes={bayes} />}
    >
      {evidence.length > 0 && (
        <View style={[styles.cells, { height, paddingLeft: GUTTER + start * pitch }]}>
          {evidence.slice(start, end).map((item, index) => (
            <MatrixCell
              key={item.id}
              {...gridRole('gridcell', start + index)}
              matrix={matrix}
              hypothesisId={row.id}
              hypothesisTitle={row.title}
              active={row.active}
              evidence={item}
              column={start + index}
              left={GUTTER + (start + index) * pitch}
              width={pitch - CELL_GAP}
            />
          ))}
        </View>
      )}
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: CELL_GAP, marginBottom: space.md },
});
