import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { scoredDecisions } from '@/features/domain/calibration';
import { useSummaries } from '@/features/store/useSummaries';
import { useToday } from '@/utils/useToday';

import { Curve } from './Curve';
import { Lessons } from './Lessons';
import { NoCurveYet } from './NoCurveYet';
import type { Period } from './periods';
import { VerdictLines } from './VerdictLines';

const VIEWS = [
  { value: 'curve', label: 'Curve' },
  { value: 'lessons', label: 'Lessons' },
] as const;

/** `notices` are other features' notes, shown above the verdict. */
export function CalibrationScreen({ notices }: { notices?: ReactNode }): ReactNode {
  const summaries = useSummaries();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('curve');
  const [period, setPeriod] = useState<Period>('all');
  const record = scoredDecisions(summaries);

  if (record.length === 0) {
    return (
      <Screen tab title="Calibration">
        {notices}
        <NoCurveYet summaries={summaries} today={today} />
      </Screen>
    );
  }
  return (
    <Screen tab title="Calibration">
      {notices}
      <VerdictLines record={record} />
      <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'curve' ? (
        <Curve {...{ summaries, record, today, period }} onPeriod={setPeriod} />
      ) : (
        <Lessons record={record} />
      )}
    </Screen>
  );
}
