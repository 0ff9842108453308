import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useTextScale } from '@/components/platform/textSize';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles, size, typeScale } from '@/components/theme';
import type { Evidence } from '@/features/domain/schema';
import { useWords } from '@/features/vocabulary/useWords';

import { estimateLines } from '../estimateLines';
import type { Matrix } from '../matrixStore';
import { isNonDiagnostic } from '../why/lead';
import { CELL_GAP, GUTTER, type Span } from './geometry';
import { gridRole } from './shell/gridRole';

const CAPTION = typeScale.caption;
const PADDING = { vertical: 6, end: CELL_GAP };
const MOST_LINES = 4;
/** The headings stay in view, so their titles may take only this share of the screen's height. */
const HEIGHT_SHARE = 0.1;

const REMARKS = {
  alike: { shown: ' · alike', spoken: '. Rated all alike' },
  setAside: { shown: ' · aside', spoken: '. Set aside' },
};

interface ColumnHeadingsProps extends Span {
  matrix: Matrix;
  evidence: Evidence[];
  pitch: number;
}

export function ColumnHeadings({
  matrix,
  evidence,
  start,
  end,
  pitch,
}: ColumnHeadingsProps): ReactNode {
  const styles = useStyles();
  const scale = useTextScale();
  const screen = useWindowDimensions();
  if (evidence.length === 0) return null;

  // One height for every column, mounted or not, so that scrolling across moves nothing down.
  const longest = evidence.reduce((a, b) => (a.title.length >= b.title.length ? a : b));
  const linesNeeded = estimateLines(longest.title, CAPTION.size * scale, pitch - PADDING.end);
  const linesThatFit = Math.ceil((screen.height * HEIGHT_SHARE) / (CAPTION.line * scale));
  const lines = Math.min(MOST_LINES, linesNeeded, linesThatFit);
  const height = Math.max(size.target, (lines + 1) * CAPTION.line * scale + 2 * PADDING.vertical);

  return (
    <View style={[styles.strip, { height: height + 1, paddingLeft: GUTTER + start * pitch }]}>
      {evidence.slice(start, end).map((item, index) => (
        <ColumnHeading
          key={item.id}
          evidence={item}
          column={start + index}
          width={pitch}
          lines={lines}
          matrix={matrix}
        />
      ))}
    </View>
  );
}

interface ColumnHeadingProps {
  matrix: Matrix;
  evidence: Evidence;
  column: number;
  width: number;
  lines: number;
}

const ColumnHeading = memo(function ColumnHeading({
  matrix,
  evidence: { id, title, setAside },
  column,
  width,
  lines,
}: ColumnHeadingProps): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const alike = useStore(matrix, ({ board }) => isNonDiagnostic(board, column));
  const remark = setAside ? REMARKS.setAside : alike ? REMARKS.alike : undefined;
  return (
    <Tappable
      {...gridRole('columnheader', column)}
      testID={`evidence-${id}`}
      aria-label={`${words.Evidence} ${column + 1}: ${title}${remark?.spoken ?? ''}`}
      onPress={() => matrix.sheets.open({ on: 'evidence', id, kind: 'details' })}
      style={[styles.heading, { width }]}
    >
      <Text variant="caption" tone="muted" strong numberOfLines={1}>
        {`${column + 1}${remark?.shown ?? ''}`}
      </Text>
      <Text
        variant="caption"
        tone={remark ? 'muted' : 'text'}
        numberOfLines={lines}
        android_hyphenationFrequency="normal"
        style={setAside && styles.struck}
      >
        {title}
      </Text>
    </Tappable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  struck: { textDecorationLine: 'line-through' },
  heading: { paddingTop: PADDING.vertical, paddingRight: PADDING.end },
}));
