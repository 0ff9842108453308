import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '@/components/platform/textSize';
import { size, space } from '@/components/theme';
import { isActive } from '@/features/journal/board';
import { ratingAt } from '@/features/journal/ratings';
import type { Evidence } from '@/features/journal/schema';

import { CELL_GAP, GUTTER, type Columns, type Span } from './geometry';
import { GridCell } from './GridCell';
import { RowHeading, type RowHeadingProps } from './RowHeading';
import { RowFrame } from './shell/Scroller';

/** `start` and `end` are the columns to mount. */
interface GridRowProps extends RowHeadingProps, Span {
  evidence: Evidence[];
  columns: Columns;
  tabStop: number;
  currentColumn: number | undefined;
}

export function GridRow({
  boardId,
  readOnly,
  hypothesis,
  settled,
  rank,
  tied,
  leading,
  posterior,
  falsifier,
  open,
  evidence,
  start,
  end,
  columns,
  tabStop,
  currentColumn,
}: GridRowProps): ReactNode {
  const height = size.target * Math.max(1, useTextScale() * 0.7);
  // Named one by one, so that scrolling, which changes only the span, leaves the heading alone.
  const heading = (
    <RowHeading
      {...{
        boardId,
        readOnly,
        hypothesis,
        settled,
        rank,
        tied,
        leading,
        posterior,
        falsifier,
        open,
      }}
    />
  );
  return (
    <RowFrame
      id={hypothesis.id}
      highlighted={leading}
      viewWidth={columns.viewWidth}
      heading={heading}
    >
      {evidence.length > 0 && (
        <View style={[styles.cells, { height, paddingLeft: GUTTER + start * columns.pitch }]}>
          {evidence.slice(start, end).map((item, index) => (
            <GridCell
              key={item.id}
              hypothesisId={hypothesis.id}
              hypothesisTitle={hypothesis.title}
              evidence={item}
              column={start + index}
              rating={ratingAt(hypothesis.ratings, start + index)}
              noted={hypothesis.ratingNotes?.[item.id] !== undefined}
              greyed={!isActive(hypothesis)}
              current={start + index === currentColumn}
              tabStop={start + index === tabStop}
              width={columns.pitch - CELL_GAP}
              open={open}
            />
          ))}
        </View>
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: CELL_GAP, marginBottom: space.md },
});
