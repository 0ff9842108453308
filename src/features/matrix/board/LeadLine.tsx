import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Tappable } from '@/components/Tappable';
import { Span, Text } from '@/components/Text';
import { size, space } from '@/components/theme';
import { useWords } from '@/features/vocabulary/useWords';

import { inRun, type Matrix } from '../matrixStore';
import { useBayesRule } from '../useShowsBayes';
import { bayesLines, leadLine } from '../why/leadLine';

/** The link wraps with a word, since alone it dangles and after a number it reads as a list item. */
function beforeLink(line: string): string {
  return `${line.replace(/ (?=\d+\.$)/, '\u00a0')}\u00a0`;
}

/**
 * How firm the lead is. Through a run of ratings it says that the ranking waits, and keeps its
 * height, so that it neither contradicts the rows nor moves them.
 */
export function LeadLine({ matrix, beside }: { matrix: Matrix; beside?: ReactNode }): ReactNode {
  const words = useWords();
  const showsBayes = useBayesRule();
  const board = useStore(matrix, (state) => (inRun(state) ? undefined : state.board));
  const [height, setHeight] = useState<number>();

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.box, !board && { height }]}
    >
      <View style={styles.line}>
        <Tappable
          testID="why"
          onPress={() => matrix.sheets.open({ on: 'board', kind: 'why' })}
          style={styles.lead}
        >
          <Text variant="small" tone="muted" numberOfLines={board ? undefined : 1}>
            {board ? beforeLink(leadLine(board, words)) : 'Ranks wait while you rate.'}
            {board && (
              <Span strong tone="accent">
                Why?
              </Span>
            )}
          </Text>
        </Tappable>
        {beside}
      </View>
      {board && showsBayes(board) && (
        <Text testID="bayes-note" variant="caption" tone="muted" style={styles.bayes}>
          {bayesLines(board, words).join(' ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Its touch area reaches up over the title.
  box: { marginTop: -space.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  lead: {
    flex: 1,
    justifyContent: 'center',
    minHeight: size.target,
    paddingTop: space.sm,
    paddingBottom: 6,
  },
  bayes: { marginTop: -space.xxs, marginBottom: space.md },
});
