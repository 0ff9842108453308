import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { formatBrier } from '@/features/domain/brier';
import { totalsOf, type Call, type Decision } from '@/features/domain/calibration';
import { firstCalls } from '@/features/domain/lessons';
import { percent, plural } from '@/utils/text';

import { describeFirstCalls } from './sentences';

interface BrierCardProps {
  decisions: Decision[];
  withFirstCalls: boolean;
  leftOut?: string;
}

export function BrierCard({ decisions, withFirstCalls, leftOut }: BrierCardProps): ReactNode {
  const first = withFirstCalls ? firstCalls(decisions) : [];
  return (
    <Card style={styles.scores}>
      <Figure
        value={formatBrier(decisions)}
        label="Brier score"
        detail="0 is perfect; always 50% gives 0.25"
        testID="brier"
      />
      {withFirstCalls && (
        <Figure
          value={first.length > 0 ? formatBrier(first) : 'None'}
          label="With your first calls"
          detail={describeFirstCalls(decisions)}
          testID="brier-first"
        />
      )}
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
  scores: { gap: space.md },
  half: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
