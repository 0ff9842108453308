import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { goBack } from '@/components/goBack';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { scoredDecisions } from '@/features/domain/calibration';
import type { Outcome } from '@/features/domain/schema';
import { awaitingCheckIn } from '@/features/domain/summary';
import { useSummaries } from '@/features/store/useSummaries';

import { ForecastRecord, OutcomeRecord, type ConcludedProps } from './ConclusionRecord';
import { NextCheckIn } from './NextCheckIn';
import { Question } from './Question';
import { perspective, scoreEffect } from './scoreEffect';

const HEADLINES: Record<Outcome, string> = {
  right: 'It turned out true',
  wrong: 'It turned out false',
  unclear: 'There was no way to tell',
};

interface CheckInResultProps extends ConcludedProps {
  outcome: Outcome;
  onCorrect: () => void;
}

export function CheckInResult({
  board,
  conclusion,
  outcome,
  onCorrect,
}: CheckInResultProps): ReactNode {
  // This board's own summary lags a moment behind its save.
  const others = useSummaries().filter(({ id }) => id !== board.id);
  const { confidence } = conclusion;
  const call = outcome === 'unclear' ? undefined : { confidence, hit: outcome === 'right' };
  const { score, effect } = scoreEffect(scoredDecisions(others), call);
  const [next] = awaitingCheckIn(others);

  return (
    <Screen title="Check-in" footer={<Button label="Done" variant="primary" onPress={goBack} />}>
      <Question main title={HEADLINES[outcome]} help={call && perspective(call)} />
      <Card testID="score-effect">
        {score ? (
          <Figure value={score} label="Your Brier score" detail={effect} />
        ) : (
          <ListRow label="No score yet" detail={effect} />
        )}
        <ListRow
          icon={ChartLine}
          label="See your calibration"
          onPress={() => router.dismissTo('/calibration')}
        />
      </Card>
      {next && <NextCheckIn summary={next} />}
      <Question title="On the record" />
      <ForecastRecord board={board} conclusion={conclusion} />
      <OutcomeRecord board={board} conclusion={conclusion} />
      <Button label="Correct outcome" icon={Pencil} onPress={onCorrect} />
    </Screen>
  );
}
