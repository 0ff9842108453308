import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useTextScale } from '@/components/platform/textSize';
import { size, space } from '@/components/theme';
import { isActive } from '@/features/domain/board';
import { ratingAt } from '@/features/domain/ratings';
import type { Evidence } from '@/features/domain/schema';

import { cellBeingRated, type Sheets } from '../sheets';
import { CELL_GAP, GUTTER, type Columns, type Span } from './geometry';
import { GridCell } from './GridCell';
import { RowHeading, type RowHeadingProps } from './RowHeading';
import { RowFrame } from './shell/Scroller';
import { useLiveRow, type RowSubject } from './useLiveRow';

/** A cell holds one line of text, so it need not grow as fast as the text does. */
const CELL_GROWTH = 0.7;

/** `start` and `end` are the columns to mount. */
interface CellsProps extends RowSubject, Span {
  evidence: Evidence[];
  tabStop: number;
  sheets: Sheets;
}

interface GridRowProps extends CellsProps, Omit<RowHeadingProps, 'open'> {
  columns: Columns;
}

// The compiler does not memoise the items of a list.
export const GridRow = memo(function GridRow({
  evidence,
  start,
  end,
  columns,
  tabStop,
  sheets,
  ...heading
}: GridRowProps): ReactNode {
  const { boardId, hypothesis, leading } = heading;
  const height = size.target * Math.max(1, useTextScale() * CELL_GROWTH);
  return (
    <RowFrame
      id={hypothesis.id}
      highlighted={leading}
      viewWidth={columns.viewWidth}
      heading={<RowHeading {...heading} evidence={evidence} open={sheets.open} />}
    >
      {evidence.length > 0 && (
        <View
          style={[
            styles.cells,
            {
              height,
              paddingLeft: GUTTER + start * columns.pitch,
              width: GUTTER + end * columns.pitch - CELL_GAP,
            },
          ]}
        >
          <Cells {...{ boardId, hypothesis, evidence, start, end, tabStop, sheets }} />
        </View>
      )}
    </RowFrame>
  );
});

function Cells({ evidence, start, end, tabStop, sheets, ...row }: CellsProps): ReactNode {
  const hypothesis = useLiveRow({ ...row, evidence }, (live) => live);
  const ringedId = useStore(sheets, (sheet) => {
    const cell = cellBeingRated(sheet);
    return cell?.hypothesisId === hypothesis.id ? cell.evidenceId : undefined;
  });
  return evidence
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
        ringed={item.id === ringedId}
        tabStop={start + index === tabStop}
        open={sheets.open}
      />
    ));
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: CELL_GAP, marginBottom: space.md },
});
