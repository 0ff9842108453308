import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { space } from '@/components/theme';
import { hypothesisOf } from '@/features/domain/board';
import type { Board, Conclusion, Outcome } from '@/features/domain/schema';
import { describeCheckIn } from '@/features/vocabulary/describeCheckIn';
import { kindWords } from '@/features/vocabulary/kindWords';
import { OUTCOME_LABELS } from '@/features/vocabulary/labels';
import { formatDay, formatDayOf } from '@/utils/days';
import { useToday } from '@/utils/useToday';

import { placeBehind } from './place';
import { Statement } from './Statement';

export interface ConcludedProps {
  board: Board;
  conclusion: Conclusion;
}

const OUTCOME_TONES = { right: 'positive', wrong: 'danger', unclear: 'muted' } as const;

export function OutcomeBadge({ outcome }: { outcome: Outcome }): ReactNode {
  return <Badge label={OUTCOME_LABELS[outcome]} tone={OUTCOME_TONES[outcome]} />;
}

export function CallBadges({ board, conclusion }: ConcludedProps): ReactNode {
  return (
    <>
      <Badge label={`${conclusion.confidence}% ${kindWords(board.kind).sure}`} tone="accent" />
      {conclusion.outcome && <OutcomeBadge outcome={conclusion.outcome} />}
    </>
  );
}

interface CallStatementsProps {
  call: Pick<Conclusion, 'rightIf' | 'reason' | 'preMortem'>;
  /** Where it ranked, if not first. */
  place?: string;
  /** It is settled or withdrawn. */
  past: boolean;
}

export function CallStatements({ call, place, past }: CallStatementsProps): ReactNode {
  return (
    <>
      <Statement label="It counts as right if" text={call.rightIf} />
      <Statement label={place ? `Why, though it ranked ${place}` : 'Why'} text={call.reason} />
      <Statement
        label={past ? 'If it went wrong, you expected this' : 'If it goes wrong, you expect this'}
        text={call.preMortem}
      />
    </>
  );
}

/** What the person said on the day that they concluded. */
export function CallRecord({ board, conclusion }: ConcludedProps): ReactNode {
  const today = useToday();
  const { hypothesisId, concludedAt, firstCheckInDate, outcome } = conclusion;
  const chosen = hypothesisOf(board, hypothesisId);
  const label = `${kindWords(board.kind).youConcluded}, on ${formatDayOf(concludedAt, today)}`;
  return (
    <Card testID="call" style={styles.card}>
      <Column gap="sm">
        <Statement large label={label} text={chosen.title} />
        <Row wrap gap="xs">
          <CallBadges board={board} conclusion={conclusion} />
          <Badge label={describeCheckIn(conclusion, today)} />
          {firstCheckInDate && (
            <Badge label={`First set for ${formatDay(firstCheckInDate, today)}`} />
          )}
        </Row>
      </Column>
      <CallStatements
        call={conclusion}
        place={placeBehind(board, chosen)}
        past={Boolean(outcome)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
