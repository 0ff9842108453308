import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { hypothesisOf } from '@/features/domain/board';
import type { Board, Conclusion } from '@/features/domain/schema';
import { OUTCOME_LABELS } from '@/features/vocabulary/labels';
import { useWords } from '@/features/vocabulary/useWords';
import { formatDay, formatDayOf } from '@/utils/days';
import { embedded } from '@/utils/text';
import { useToday } from '@/utils/useToday';

import { Quote } from './Quote';

export interface ConcludedProps {
  board: Board;
  conclusion: Conclusion;
}

export function ConclusionBadges({
  confidence,
  outcome,
}: Pick<Conclusion, 'confidence' | 'outcome'>): ReactNode {
  return (
    <Row wrap gap="xs">
      <Badge label={`${confidence}% sure`} tone="accent" />
      {outcome && (
        <Badge label={OUTCOME_LABELS[outcome]} tone={outcome === 'wrong' ? 'danger' : 'muted'} />
      )}
    </Row>
  );
}

/** What the user said on the day that they concluded. */
export function ForecastRecord({ board, conclusion }: ConcludedProps): ReactNode {
  const today = useToday();
  const { hypothesisId, preMortem, concludedAt, firstCheckInDate } = conclusion;
  const postponed = firstCheckInDate ? ` · first due ${formatDay(firstCheckInDate, today)}` : '';
  return (
    <>
      <Text variant="small" tone="muted">
        {`${embedded(board.title)} · concluded ${formatDayOf(concludedAt, today)}${postponed}`}
      </Text>
      <Quote large label="You concluded" text={hypothesisOf(board, hypothesisId).title}>
        <ConclusionBadges {...conclusion} />
      </Quote>
      <Quote label="If it went wrong, you expected this" text={preMortem} />
    </>
  );
}

/** The user's own case for a hypothesis that they ruled out. Any other has none to show. */
export function SteelManRecord({ board, id }: { board: Board; id?: string }): ReactNode {
  const hypothesis = board.hypotheses.find((each) => each.id === id);
  if (hypothesis?.status !== 'ruledOut' || !hypothesis.steelMan) return null;
  return (
    <Quote label="You ruled it out, after making this case for it" text={hypothesis.steelMan} />
  );
}

/** What the user added at check-in, if anything. */
export function OutcomeRecord({ board, conclusion }: ConcludedProps): ReactNode {
  const words = useWords();
  const { hypothesisId, outcomeNote, falsifierAppeared, trueHypothesis } = conclusion;
  const { falsifier } = hypothesisOf(board, hypothesisId);
  return (
    <>
      {outcomeNote ? <Quote label="What happened" text={outcomeNote} /> : null}
      {falsifier && falsifierAppeared !== undefined ? (
        <Quote
          label={falsifierAppeared ? 'Your falsifier appeared' : 'Your falsifier did not appear'}
          text={falsifier}
        />
      ) : null}
      {trueHypothesis ? (
        <Quote
          label="What was true"
          text={
            trueHypothesis === 'none'
              ? `None of your ${words.hypotheses}`
              : hypothesisOf(board, trueHypothesis).title
          }
        />
      ) : null}
      <SteelManRecord board={board} id={trueHypothesis} />
    </>
  );
}
