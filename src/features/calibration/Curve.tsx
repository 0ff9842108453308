import type { ReactNode } from 'react';

import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { bucketsOf, type Decision } from '@/features/domain/calibration';
import type { BoardSummary } from '@/features/domain/summary';
import type { Day } from '@/utils/days';
import { plural } from '@/utils/text';

import { BucketList } from './BucketList';
import { CalibrationChart } from './CalibrationChart';
import { decisionsIn, PERIODS, type Period } from './periods';
import { BrierCard, ConfidenceSplit } from './ScoreCards';
import { cameTrueIn, leftOut } from './sentences';

interface CurveProps {
  summaries: BoardSummary[];
  record: Decision[];
  today: Day;
  period: Period;
  onPeriod: (period: Period) => void;
}

export function Curve({ summaries, record, today, period, onPeriod }: CurveProps): ReactNode {
  const decisions = decisionsIn(period, record, today);
  const buckets = bucketsOf(decisions);
  const any = decisions.length > 0;
  const part = any
    ? `Showing ${plural(decisions.length, 'decision')}. The verdict above is on all ${plural(record.length, 'decision')}.`
    : 'Nothing was scored in the last year. Choose All time to see your earlier decisions.';
  const periods = <Segmented label="Period" options={PERIODS} value={period} onChange={onPeriod} />;
  const note = decisions.length < record.length && (
    <Text variant="small" tone="muted" testID="period-note">
      {part}
    </Text>
  );
  return (
    <>
      {any && <CalibrationChart buckets={buckets} cameTrue={cameTrueIn(decisions)} />}
      {periods}
      {note}
      {any && (
        <>
          <BrierCard
            decisions={decisions}
            withFirstCalls={summaries.some(({ reopened }) => reopened)}
            leftOut={leftOut(summaries, today)}
          />
          <BucketList buckets={buckets} />
          <ConfidenceSplit calls={decisions} />
        </>
      )}
    </>
  );
}
