import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatBrier } from '@/features/domain/brier';
import { totalsOf, type Call } from '@/features/domain/calibration';
import { percent, plural } from '@/utils/text';

export function BrierCard({ calls, leftOut }: { calls: Call[]; leftOut?: string }): ReactNode {
  return (
    <Card>
      <Figure
        value={formatBrier(calls)}
        label="Brier score"
        detail="0 is perfect; always 50% gives 0.25"
        testID="brier"
      />
      {leftOut ? (
        <Text variant="small" tone="muted" testID="left-out">
          {leftOut}
        </Text>
      ) : null}
    </Card>
  );
}

function MeanConfidence({ calls, when }: { calls: Call[]; when: string }): ReactNode {
  return (
    <Column gap="xxs" accessible style={styles.half}>
      <Text variant="title" tone={calls.length > 0 ? 'text' : 'muted'}>
        {calls.length > 0 ? percent(totalsOf(calls).meanConfidence) : 'None yet'}
      </Text>
      <Text variant="small" tone="muted">
        {`when ${when} · ${plural(calls.length, 'time')}`}
      </Text>
    </Column>
  );
}

/** Whether the user's confidence tells their hits from their misses. */
export function ConfidenceSplit({ calls }: { calls: Call[] }): ReactNode {
  return (
    <Card testID="confidence-split">
      <Text variant="small" strong level={2}>
        Average confidence
      </Text>
      <Row wrap>
        <MeanConfidence when="right" calls={calls.filter(({ hit }) => hit)} />
        <MeanConfidence when="wrong" calls={calls.filter(({ hit }) => !hit)} />
      </Row>
      <Text variant="caption" tone="muted">
        A good judge is clearly surer when right than when wrong.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
