import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ShowMore } from '@/components/ShowMore';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Call, Decision } from '@/features/domain/calibration';
import { useBoardTexts } from '@/features/store/useBoardTexts';
import { OUTCOME_LABELS } from '@/features/vocabulary/labels';

const FIRST_PAGE = 5;
const EXCERPT_LINES = 4;

interface MissesProps {
  misses: Decision[];
  onOpen: (boardId: string) => void;
}

interface ExcerptProps {
  label: string;
  text: string | undefined;
  testID?: string;
}

function Excerpt({ label, text, testID }: ExcerptProps): ReactNode {
  if (!text) return null;
  return (
    <Column gap="xxs" testID={testID}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text numberOfLines={EXCERPT_LINES}>{text}</Text>
    </Column>
  );
}

function MissBadge({ confidence, hit }: Call): ReactNode {
  if (hit) return <Badge label={`Only ${confidence}%, yet ${OUTCOME_LABELS.right}`} />;
  return <Badge label={`${confidence}% · ${OUTCOME_LABELS.wrong}`} tone="danger" />;
}

function MissCards({ misses, onOpen }: MissesProps): ReactNode {
  const texts = useBoardTexts(misses.map(({ board }) => board.id));
  return misses.map(({ board: { id, title, leader }, confidence, hit }) => (
    <Card key={id} onPress={() => onOpen(id)} testID={`miss-${id}`}>
      <Row wrap style={styles.heading}>
        <Text strong style={styles.title}>
          {title}
        </Text>
        <MissBadge confidence={confidence} hit={hit} />
      </Row>
      <Excerpt label="Your call" text={leader} />
      <Excerpt label="You feared" text={texts?.get(id)?.preMortem} testID="feared" />
      <Excerpt label="What happened" text={texts?.get(id)?.outcomeNote} />
    </Card>
  ));
}

/** Each miss's pre-mortem beside what happened. */
export function Misses({ misses, onOpen }: MissesProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="small" tone="muted" strong level={2}>
        Your misses, surest first
      </Text>
      {misses.length === 0 && (
        <Text tone="muted">None yet. A call that goes against your own odds will show here.</Text>
      )}
      <ShowMore items={misses} first={FIRST_PAGE}>
        {(shown) => <MissCards misses={shown} onOpen={onOpen} />}
      </ShowMore>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', rowGap: 2 },
  title: { flexGrow: 1, flexBasis: 160 },
});
