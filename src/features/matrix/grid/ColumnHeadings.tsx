import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTextScale } from '@/components/platform/textSize';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles, size, typeScale } from '@/components/theme';
import type { Board, Evidence } from '@/features/domain/schema';
import { useWords } from '@/features/vocabulary/useWords';

import { charactersPerLine, estimateLines } from '../estimateLines';
import type { OpenSheet } from '../sheets';
import { isNonDiagnostic } from '../why/lead';
import { CELL_GAP, GUTTER, type Span } from './geometry';
import { hyphenate } from './hyphenate';
import { columnHeader } from './shell/columnHeader';

const CAPTION = typeScale.caption;
const PADDING = { vertical: 6, end: CELL_GAP };
const MOST_LINES = 4;
/** The headings stay in view, so their titles may take only this share of the screen's height. */
const HEIGHT_SHARE = 0.1;

interface ColumnHeadingsProps extends Span {
  board: Board;
  pitch: number;
  tabStop: number;
  open: OpenSheet;
}

export function ColumnHeadings({
  board,
  start,
  end,
  pitch,
  tabStop,
  open,
}: ColumnHeadingsProps): ReactNode {
  const styles = useStyles();
  const scale = useTextScale();
  const screen = useWindowDimensions();
  const { evidence } = board;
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
          alike={isNonDiagnostic(board, start + index)}
          tabStop={start + index === tabStop}
          width={pitch}
          lines={lines}
          open={open}
        />
      ))}
    </View>
  );
}

interface ColumnHeadingProps {
  evidence: Evidence;
  column: number;
  alike: boolean;
  tabStop: boolean;
  width: number;
  lines: number;
  open: OpenSheet;
}

function ColumnHeading({
  evidence: { id, title },
  column,
  alike,
  tabStop,
  width,
  lines,
  open,
}: ColumnHeadingProps): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const perLine = charactersPerLine(CAPTION.size * useTextScale(), width - PADDING.end);
  return (
    <Tappable
      {...columnHeader(column, tabStop)}
      testID={`evidence-${id}`}
      aria-label={`${words.Evidence} ${column + 1}: ${title}${alike ? '. Rated all alike' : ''}`}
      onPress={() => open({ on: 'evidence', id, kind: 'details' })}
      style={[styles.heading, { width }]}
    >
      <Text variant="caption" tone="muted" strong numberOfLines={1}>
        {alike ? `${column + 1} · alike` : column + 1}
      </Text>
      <Text
        variant="caption"
        tone={alike ? 'muted' : 'text'}
        numberOfLines={lines}
        android_hyphenationFrequency="normal"
      >
        {hyphenate(title, perLine)}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  heading: { paddingTop: PADDING.vertical, paddingRight: PADDING.end },
}));
