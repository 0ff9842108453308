import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import type { Board } from '@/features/domain/schema';

import type { Matrix } from '../matrixStore';

/** A longer question is folded to three lines until it is tapped. */
const LONG_QUESTION = 200;
/** Past this text size, a title alone fills a small phone. */
const LARGEST_TITLE_SCALE = 1.5;

export interface TitleBlockProps {
  matrix: Matrix;
  record: (board: Board) => ReactNode;
  lesson: ReactNode;
}

/** What sits above either view, and scrolls away to give it the screen. */
export function TitleBlock({ matrix, record, lesson }: TitleBlockProps): ReactNode {
  const title = useStore(matrix, ({ board }) => board.title);
  const question = useStore(matrix, ({ board }) => board.question);
  return (
    <View style={styles.block}>
      <Text variant="title" level={2} maxFontSizeMultiplier={LARGEST_TITLE_SCALE}>
        {title}
      </Text>
      {question && <Question text={question} />}
      <Record matrix={matrix} record={record} />
      {lesson}
    </View>
  );
}

function Record({ matrix, record }: Omit<TitleBlockProps, 'lesson'>): ReactNode {
  const board = useStore(matrix, (state) =>
    state.board.conclusion || state.board.earlierCalls?.length ? state.board : undefined,
  );
  return board && <View style={styles.record}>{record(board)}</View>;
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
  block: { gap: space.xxs },
  record: { marginVertical: space.sm },
});
