import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Span, Text } from '@/components/Text';
import { falsifyingEvidence, isActive } from '@/features/domain/board';
import { falsifierState, wasObserved } from '@/features/domain/falsifiers';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { FalsifierActions } from '@/features/ratings/FalsifierActions';
import { describeFalsifier } from '@/features/vocabulary/describeFalsifier';
import { kindWords } from '@/features/vocabulary/kindWords';
import { useWords } from '@/features/vocabulary/useWords';

interface FalsifierCardProps {
  board: Board;
  hypothesis: Hypothesis;
  chosen?: boolean;
}

/** What would prove a hypothesis wrong, and the evidence that the user linked as just that. */
export function FalsifierCard({ board, hypothesis, chosen }: FalsifierCardProps): ReactNode {
  const words = useWords();
  const state = falsifierState(board, hypothesis);
  return (
    <Card testID={`review-${hypothesis.id}`}>
      <Text strong>{hypothesis.title}</Text>
      {hypothesis.falsifier ? (
        <Text variant="small">
          <Span tone="muted">{`${kindWords(board.kind).wrongIf}: `}</Span>
          {hypothesis.falsifier}
        </Text>
      ) : null}
      {falsifyingEvidence(board, hypothesis.id).map(({ id, title, setAside }) => (
        <Row key={id} style={styles.evidence}>
          <Icon icon={CornerDownRight} tone="danger" size={16} />
          <Text variant="small">
            <Span tone="muted">{`Linked ${words.evidence}${setAside ? ', set aside' : ''}: `}</Span>
            {title}
          </Text>
        </Row>
      ))}
      <Row wrap gap="xs">
        {chosen && <Badge label="Your choice" tone="accent" />}
        <Badge label={describeFalsifier(state)} tone={wasObserved(state) ? 'danger' : 'muted'} />
        {!isActive(hypothesis) && <Badge label="Ruled out" />}
      </Row>
      <FalsifierActions board={board} hypothesis={hypothesis} />
    </Card>
  );
}

const styles = StyleSheet.create({ evidence: { alignItems: 'flex-start' } });
