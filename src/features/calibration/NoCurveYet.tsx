import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { isDue } from '@/features/domain/checkInDates';
import { awaitingCheckIn, type BoardSummary } from '@/features/domain/summary';
import { describeNextCheckIn } from '@/features/vocabulary/describeCheckIn';
import type { Day } from '@/utils/days';

import { leftOut } from './sentences';

interface NoCurveYetProps {
  summaries: BoardSummary[];
  today: Day;
}

export function NoCurveYet({ summaries, today }: NoCurveYetProps): ReactNode {
  const [next] = awaitingCheckIn(summaries);
  const due = isDue(next?.forecast, today);
  const advice = next
    ? `${describeNextCheckIn(next.forecast, today)}.`
    : 'Conclude a board with a confidence, then check in to say how it turned out.';
  return (
    <EmptyState
      icon={ChartLine}
      title="Resolve at least one decision to see your curve"
      message={[advice, leftOut(summaries, today)].filter(Boolean).join('\n')}
    >
      {next && due ? (
        <Button
          label="Check in"
          variant="primary"
          onPress={() => router.navigate(`/board/${next.id}/check-in`)}
        />
      ) : (
        <Button label="Go to your boards" onPress={() => router.navigate('/')} />
      )}
    </EmptyState>
  );
}
