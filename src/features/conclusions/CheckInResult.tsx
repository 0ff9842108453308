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
import { kindWords } from '@/features/vocabulary/kindWords';

import { BoardQuestion } from './BoardQuestion';
import { CallHistory } from './CallHistory';
import { CallRecord, type ConcludedProps } from './CallRecord';
import { NextCheckIn } from './NextCheckIn';
import { OutcomeRecord } from './OutcomeRecord';
import { Question } from './Question';
import { perspective, scoreEffect } from './scoreEffect';

interface CheckInResultProps extends ConcludedProps {
  outcome: Outcome;
  /** The outcome that it took the place of, if any. */
  before: Outcome | undefined;
  onEdit: () => void;
}

export function CheckInResult({
  board,
  conclusion,
  outcome,
  before,
  onEdit,
}: CheckInResultProps): ReactNode {
  // This board's own summary lags a moment behind its save.
  const others = useSummaries().filter(({ id }) => id !== board.id);
  const { confidence } = conclusion;
  const { score, effect } = scoreEffect(scoredDecisions(others), confidence, before, outcome);
  const [next] = awaitingCheckIn(others);
  const { itDid, itDidNot } = kindWords(board.kind);
  const headlines = { right: itDid, wrong: itDidNot, unclear: 'There was no way to tell' };

  return (
    <Screen title="Check-in" footer={<Button label="Done" variant="primary" onPress={goBack} />}>
      <Question main title={headlines[outcome]} help={perspective(confidence, outcome)} />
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
      <BoardQuestion board={board} />
      <CallRecord board={board} conclusion={conclusion} />
      <OutcomeRecord board={board} conclusion={conclusion} />
      <CallHistory board={board} />
      <Button label="Edit outcome" icon={Pencil} onPress={onEdit} />
    </Screen>
  );
}
