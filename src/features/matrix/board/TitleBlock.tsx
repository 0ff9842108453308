import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { Span, Text } from '@/components/Text';
import { size, space } from '@/components/theme';
import type { Board } from '@/features/domain/schema';
import { useWords } from '@/features/vocabulary/useWords';

import type { OpenSheet } from '../sheets';
import { useShowsBayes } from '../useShowsBayes';
import { bayesLines, leadLine } from '../why/leadLine';

/** A longer question is folded to three lines until it is tapped. */
const LONG_QUESTION = 200;

interface TitleBlockProps {
  board: Board;
  conclusion: ReactNode;
  open: OpenSheet;
}

/** What sits above the grid, and scrolls away to give it the screen. */
export function TitleBlock({ board, conclusion, open }: TitleBlockProps): ReactNode {
  const words = useWords();
  const { title, question, hypotheses, evidence } = board;
  const showsBayes = useShowsBayes(board);
  const hasCells = hypotheses.length > 0 && evidence.length > 0;
  return (
    <View style={[styles.block, !hasCells && styles.spaced]}>
      <Text variant="title" level={2}>
        {title}
      </Text>
      {question && <Question text={question} />}
      {board.conclusion && <View style={styles.conclusion}>{conclusion}</View>}
      {hasCells && (
        <Tappable
          testID="why"
          onPress={() => open({ on: 'board', kind: 'why' })}
          style={styles.lead}
        >
          <Text variant="small" tone="muted">
            {`${leadLine(board, words)} `}
            <Span strong tone="accent">
              Why?
            </Span>
          </Text>
        </Tappable>
      )}
      {hasCells && showsBayes && (
        <Text testID="bayes-note" variant="caption" tone="muted" style={styles.bayes}>
          {bayesLines(board, words).join(' ')}
        </Text>
      )}
    </View>
  );
}

function Question({ text }: { text: string }): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  if (text.length <= LONG_QUESTION) return <Text variant="small">{text}</Text>;
  return (
    <Tappable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)}>
      <Text variant="small" numberOfLines={unfolded ? undefined : 3}>
        {text}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xxs, paddingHorizontal: space.lg, maxWidth: size.column },
  spaced: { marginBottom: space.md },
  bayes: { marginTop: -space.sm, marginBottom: space.md },
  conclusion: { marginVertical: space.sm },
  // Its touch area reaches up over the title.
  lead: { minHeight: size.target, marginTop: -space.md, paddingVertical: 13 },
});
