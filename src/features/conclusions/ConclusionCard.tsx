import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Span, Text } from '@/components/Text';
import { space } from '@/components/theme';
import { hypothesisOf } from '@/features/domain/board';
import { isDue } from '@/features/domain/checkInDates';
import type { Board, Conclusion } from '@/features/domain/schema';
import { formatDay, formatDayOf, type Day } from '@/utils/days';
import { useToday } from '@/utils/useToday';

import { ConclusionBadges, ForecastRecord, OutcomeRecord } from './ConclusionRecord';
import { ReopenSheet } from './ReopenSheet';

function timing(conclusion: Conclusion, today: Day): string {
  if (conclusion.resolvedAt) return `Checked in ${formatDayOf(conclusion.resolvedAt, today)}`;
  if (conclusion.checkInDate === today) return 'Check-in due today';
  const day = formatDay(conclusion.checkInDate, today);
  return isDue(conclusion, today) ? `Check-in due since ${day}` : `Check-in on ${day}`;
}

function Excerpt({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Text variant="small" numberOfLines={1}>
      <Span tone="muted">{`${label}: `}</Span>
      {text}
    </Text>
  );
}

/** A board's conclusion in brief, to sit above its read-only matrix. A tap shows all of it. */
export function ConclusionCard({ board }: { board: Board }): ReactNode {
  const today = useToday();
  const [sheet, setSheet] = useState<'record' | 'reopen'>();
  const { id, conclusion } = board;
  if (!conclusion) return null;

  const due = isDue(conclusion, today);
  const close = (): void => setSheet(undefined);
  const openCheckIn = (): void => {
    close();
    const params = conclusion.outcome ? { id, correct: '1' } : { id };
    router.navigate({ pathname: '/board/[id]/check-in', params });
  };

  return (
    <Card testID="conclusion" style={styles.card}>
      <Tappable accessibilityHint="Shows the whole record" onPress={() => setSheet('record')}>
        <Row>
          <Column gap="xs" fill>
            <Text strong numberOfLines={2}>
              <Span tone="muted">Concluded: </Span>
              {hypothesisOf(board, conclusion.hypothesisId).title}
            </Text>
            <Row wrap>
              <ConclusionBadges {...conclusion} />
              <Text variant="small" tone={due ? 'accent' : 'muted'} strong={due}>
                {timing(conclusion, today)}
              </Text>
            </Row>
            <Excerpt label="Pre-mortem" text={conclusion.preMortem} />
            {conclusion.outcomeNote ? (
              <Excerpt label="What happened" text={conclusion.outcomeNote} />
            ) : null}
          </Column>
          <Icon icon={ChevronRight} tone="muted" size={18} />
        </Row>
      </Tappable>
      <ActionRow>
        {!conclusion.outcome && (
          <Button compact label="Reopen" onPress={() => setSheet('reopen')} />
        )}
        <Button
          compact
          label={conclusion.outcome ? 'Correct outcome' : 'Check in'}
          variant={due ? 'primary' : 'secondary'}
          onPress={openCheckIn}
        />
      </ActionRow>
      {sheet === 'record' && (
        <Sheet title="On the record" onClose={close}>
          <ForecastRecord board={board} conclusion={conclusion} />
          <OutcomeRecord board={board} conclusion={conclusion} />
        </Sheet>
      )}
      {sheet === 'reopen' && (
        <ReopenSheet boardId={id} due={due} onCheckIn={openCheckIn} onClose={close} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, paddingVertical: space.md } });
