import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { useTextScale } from '@/components/platform/textSize';
import { ScaleMark } from '@/components/ScaleMark';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { falsifierState } from '@/features/journal/board';
import type { RankedRow } from '@/features/journal/rank';
import { ratingAt } from '@/features/journal/ratings';
import type { Board } from '@/features/journal/schema';
import { FALSIFIER_LABELS, RATING_LABELS } from '@/features/vocabulary/labels';
import { RATING_MARKS } from '@/features/vocabulary/ratingMarks';
import { useWords } from '@/features/vocabulary/useWords';

/** Eight fit across the narrowest phone. With larger text they wrap. */
const CELL_WIDTH = 28;

export function PreviewRow({
  board,
  row: { hypothesis, tally },
}: {
  board: Board;
  row: RankedRow;
}): ReactNode {
  const words = useWords();
  const cell = { flexGrow: 1, flexBasis: CELL_WIDTH * useTextScale() };
  const values = board.evidence.map((_, column) => ratingAt(hypothesis.ratings, column)?.value);
  const spoken = values.map(
    (value, column) =>
      `${words.Evidence} ${column + 1}: ${value ? RATING_LABELS[value] : 'Unrated'}`,
  );
  return (
    <Column gap="xs" style={styles.row}>
      <Text strong>{hypothesis.title}</Text>
      <Row wrap>
        <Text variant="small" tone="muted">
          Refutation {tally.refutation} · Support {tally.support}
        </Text>
        {tally.oneSided && <Badge label="One-sided" tone="accent" />}
        {falsifierState(board, hypothesis) === 'observed' && (
          <Badge label={FALSIFIER_LABELS.observed} tone="danger" />
        )}
      </Row>
      <Row accessible role="img" aria-label={spoken.join('. ')} wrap gap="xs" style={styles.cells}>
        {values.map((value, column) => (
          <ScaleMark key={column} mark={value && RATING_MARKS[value]} style={cell} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  cells: { marginTop: space.xs, alignItems: 'stretch' },
});
