import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/components/platform/textSize';
import { makeStyles, radius, size, space } from '@/components/theme';
import { isActive } from '@/features/journal/board';
import { ratingAt } from '@/features/journal/ratings';
import type { Evidence } from '@/features/journal/schema';

import { CELL_GAP, GUTTER, type Columns, type Span } from './geometry';
import { GridCell } from './GridCell';
import { RowHeading, type RowHeadingProps } from './RowHeading';
import { RowFrame } from './shell/Scroller';

/** A cell holds one line of text, so it need not grow as fast as the text does. */
const CELL_GROWTH = 0.7;

/** `start` and `end` are the columns to mount. */
interface GridRowProps extends RowHeadingProps, Span {
  evidence: Evidence[];
  columns: Columns;
  tabStop: number;
  currentColumn: number | undefined;
}

// The compiler does not memoise the items of a list, and a tap should render only its own row.
export const GridRow = memo(function GridRow({
  evidence,
  start,
  end,
  columns: { pitch, viewWidth },
  tabStop,
  currentColumn,
  ...row
}: GridRowProps): ReactNode {
  const { hypothesis, leading, open } = row;
  const styles = useStyles();
  const height = size.target * Math.max(1, useTextScale() * CELL_GROWTH);
  const width = pitch - CELL_GAP;
  const cells = evidence
    .slice(start, end)
    .map((item, index) => (
      <GridCell
        key={item.id}
        hypothesisId={hypothesis.id}
        hypothesisTitle={hypothesis.title}
        evidence={item}
        column={start + index}
        rating={ratingAt(hypothesis.ratings, start + index)}
        noted={hypothesis.ratingNotes?.[item.id] !== undefined}
        greyed={!isActive(hypothesis)}
        tabStop={start + index === tabStop}
        width={width}
        open={open}
      />
    ));
  return (
    <RowFrame
      id={hypothesis.id}
      highlighted={leading}
      viewWidth={viewWidth}
      heading={<RowHeading {...row} />}
    >
      {evidence.length > 0 && (
        <View style={[styles.cells, { height, paddingLeft: GUTTER + start * pitch }]}>
          {cells}
          {currentColumn !== undefined && (
            <View style={[styles.cursor, { left: GUTTER + currentColumn * pitch, width }]} />
          )}
        </View>
      )}
    </RowFrame>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: CELL_GAP, marginBottom: space.md },
  cursor: {
    position: 'absolute',
    height: '100%',
    borderWidth: 2,
    borderRadius: radius.sm,
    borderColor: colors.accent,
  },
}));
