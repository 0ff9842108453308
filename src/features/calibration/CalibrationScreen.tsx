import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { bucketsOf, scoredDecisions } from '@/features/domain/calibration';
import { useSummaries } from '@/features/store/useSummaries';
import { useToday } from '@/utils/useToday';

import { BrierTrend } from './BrierTrend';
import { BucketList } from './BucketList';
import { CalibrationChart } from './CalibrationChart';
import { NoCurveYet } from './NoCurveYet';
import { decisionsIn, PERIODS, type Period } from './periods';
import { BrierCard, ConfidenceSplit } from './ScoreCards';
import { headline, leftOut, verdictSentence } from './sentences';

export function CalibrationScreen(): ReactNode {
  const summaries = useSummaries();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('all');
  const record = scoredDecisions(summaries);
  const decisions = decisionsIn(period, record, today);
  const buckets = bucketsOf(decisions);
  const any = decisions.length > 0;

  if (record.length === 0) {
    return (
      <Screen tab title="Calibration">
        <NoCurveYet summaries={summaries} today={today} />
      </Screen>
    );
  }
  return (
    <Screen tab title="Calibration">
      <Column gap="xs" aria-live="polite" testID="verdict">
        <Text variant="heading">
          {any ? headline(decisions) : 'Nothing was scored in the last year.'}
        </Text>
        <Text variant="small" tone="muted">
          {any
            ? verdictSentence(decisions, decisions.length === record.length)
            : 'Choose All time to see your earlier decisions.'}
        </Text>
      </Column>
      <Segmented label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      {any && (
        <>
          <CalibrationChart buckets={buckets} />
          <BrierCard calls={decisions} leftOut={leftOut(summaries, today)} />
          <BucketList buckets={buckets} />
          <ConfidenceSplit calls={decisions} />
          {decisions.length > 1 && <BrierTrend decisions={decisions} />}
        </>
      )}
    </Screen>
  );
}
