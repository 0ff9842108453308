import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { useTextScale } from '@/components/platform/textSize';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { falsifierState } from '@/features/domain/falsifiers';
import type { RankedRow } from '@/features/domain/rank';
import { ratingAt } from '@/features/domain/ratings';
import type { Board } from '@/features/domain/schema';
import { RatingCell } from '@/features/ratings/RatingCell';
import { describeFalsifier } from '@/features/vocabulary/describeFalsifier';
import { describeRating } from '@/features/vocabulary/describeRating';
import { describeScores } from '@/features/vocabulary/describeScores';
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
  const ratings = board.evidence.map((_, column) => ratingAt(hypothesis.ratings, column));
  const spoken = ratings.map(
    (rating, column) => `${words.Evidence} ${column + 1}: ${describeRating(rating)}`,
  );
  return (
    <Column gap="xs" style={styles.row}>
      <Text strong>{hypothesis.title}</Text>
      <Row wrap>
        <Text variant="small" tone="muted">
          {describeScores(tally)}
        </Text>
        {tally.oneSided && <Badge label="One-sided" tone="accent" />}
        {falsifierState(board, hypothesis) === 'observed' && (
          <Badge label={describeFalsifier('observed')} tone="danger" />
        )}
      </Row>
      <Row accessible role="img" aria-label={spoken.join('. ')} wrap gap="xs" style={styles.cells}>
        {ratings.map((rating, column) => (
          <RatingCell key={column} rating={rating} style={cell} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  cells: { marginTop: space.xs, alignItems: 'stretch' },
});
