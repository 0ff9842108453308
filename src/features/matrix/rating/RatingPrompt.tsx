import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ScaledSize } from 'react-native';

import { useTextScale } from '@/components/platform/textSize';
import { Span, Text } from '@/components/Text';
import { size, space, typeScale } from '@/components/theme';
import type { Rating } from '@/features/domain/ratings';
import type { Board } from '@/features/domain/schema';
import { RATING_LABELS } from '@/features/vocabulary/labels';

import { estimateLines } from '../estimateLines';
import { InnerScroll } from '../InnerScroll';

const TITLE = typeScale.heading;
const LABEL_LINE = typeScale.small.line;
/** Shown even where that makes the whole sheet scroll. The cut line shows that more follows. */
const FEWEST_LINES = 7.3;
/** What the rest of the sheet needs of the screen's height. */
const CONTROLS_HEIGHT = 330;

function promptHeight({ hypotheses, evidence }: Board, screen: ScaledSize, scale: number): number {
  const width = Math.min(screen.width, size.column) - 2 * space.lg;
  const mostLines = (items: { title: string }[]): number =>
    Math.max(...items.map(({ title }) => estimateLines(title, TITLE.size * scale, width)));
  const heightOf = (lines: number): number =>
    (lines * TITLE.line + 2 * LABEL_LINE) * scale + space.md;
  const room = Math.max(heightOf(FEWEST_LINES), screen.height - CONTROLS_HEIGHT * scale);
  return Math.ceil(Math.min(heightOf(mostLines(hypotheses) + mostLines(evidence)), room));
}

/** Room for a board's longest titles, so that a sheet that visits many cells keeps one height. */
export function usePromptHeight(board: Board): number {
  const scale = useTextScale();
  const screen = useWindowDimensions();
  // The compiler does not memoise a number, and this one reads every title.
  return useMemo(() => promptHeight(board, screen, scale), [board, screen, scale]);
}

interface RatingPromptProps {
  hypothesis: ReactNode;
  evidence: ReactNode;
  rating: Rating | undefined;
  /** Titles that need more than this scroll. */
  height?: number;
}

/** The question that a cell asks, with both titles in full. */
export function RatingPrompt({
  hypothesis,
  evidence,
  rating,
  height,
}: RatingPromptProps): ReactNode {
  return (
    <InnerScroll style={{ height }}>
      <Text variant="small" tone="muted">
        Suppose this is true
      </Text>
      <Text testID="rating-hypothesis" variant="heading">
        {hypothesis}
      </Text>
      <Text variant="small" tone="muted" style={styles.second}>
        How well does this fit?
        {rating?.suggested && (
          <Span tone="accent">{` Suggested: ${RATING_LABELS[rating.value]}`}</Span>
        )}
      </Text>
      <Text testID="rating-evidence" variant="heading">
        {evidence}
      </Text>
    </InnerScroll>
  );
}

const styles = StyleSheet.create({
  second: { marginTop: space.md },
});
