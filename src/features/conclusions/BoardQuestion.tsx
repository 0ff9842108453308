import Grid from 'lucide-react-native/icons/grid-3x3';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import type { Board } from '@/features/domain/schema';
import { useWords } from '@/features/vocabulary/useWords';

import { showBoard } from './navigation';

/** What a call was about, and the way to its board. */
export function BoardQuestion({ board }: { board: Board }): ReactNode {
  const words = useWords();
  return (
    <Column gap="xxs">
      <Row wrap style={styles.line}>
        <Text strong style={styles.title}>
          {board.title}
        </Text>
        <Button
          variant="quiet"
          compact
          icon={Grid}
          label={words.Matrix}
          accessibilityLabel={`Open the ${words.matrix}`}
          onPress={() => showBoard(board.id)}
          style={styles.link}
        />
      </Row>
      {board.question ? (
        <Text variant="small" tone="muted">
          {board.question}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  title: { flexGrow: 1, flexBasis: 180 },
  // Its touch area overhangs, so that its word lines up with the card's edge.
  link: { marginHorizontal: -space.sm },
});
