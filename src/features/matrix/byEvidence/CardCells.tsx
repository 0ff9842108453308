import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '@/components/platform/textSize';
import { Text } from '@/components/Text';
import { size } from '@/components/theme';
import type { Evidence } from '@/features/domain/schema';

import { MatrixCell } from '../MatrixCell';
import type { Matrix } from '../matrixStore';
import type { Row } from '../rows';

/** A cell holds a few marks, so it need not widen as fast as text does. */
const CELL_GROWTH = 0.7;
/** Narrow enough for seven cells on most phones. */
const CELL_GAP = 4;

interface CardCellsProps {
  matrix: Matrix;
  rows: Row[];
  evidence: Evidence;
  column: number;
  width: number;
}

/** One piece of evidence's cells, each under its hypothesis's number, in as few lines as fit. */
export function CardCells({ matrix, rows, evidence, column, width }: CardCellsProps): ReactNode {
  const scale = useTextScale();
  const narrowest = size.target * Math.max(1, scale * CELL_GROWTH) + CELL_GAP;
  const lineCount = Math.ceil(
    rows.length / Math.max(1, Math.floor((width + CELL_GAP) / narrowest)),
  );
  const perLine = Math.ceil(rows.length / lineCount);
  const pitch = (width + CELL_GAP) / perLine;

  return Array.from({ length: lineCount }, (_, line) => {
    const first = line * perLine;
    const inLine = rows.slice(first, first + perLine);
    return (
      <View key={line}>
        <View aria-hidden style={[styles.line, styles.numbers]}>
          {inLine.map((row, index) => (
            <Text
              key={row.id}
              variant="caption"
              tone="muted"
              centered
              style={{ width: pitch - CELL_GAP }}
            >
              {first + index + 1}
            </Text>
          ))}
        </View>
        <View style={styles.line}>
          {inLine.map((row, index) => (
            <MatrixCell
              key={row.id}
              matrix={matrix}
              hypothesisId={row.id}
              hypothesisTitle={row.title}
              active={row.active}
              evidence={evidence}
              column={column}
              left={index * pitch}
              width={pitch - CELL_GAP}
            />
          ))}
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: CELL_GAP },
  numbers: { pointerEvents: 'none' },
});
