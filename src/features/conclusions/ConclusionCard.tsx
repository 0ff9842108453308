import ChevronRight from 'lucide-react-native/icons/chevron-right';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Span, Text } from '@/components/Text';
import { size, space } from '@/components/theme';
import { hypothesisOf } from '@/features/domain/board';
import { isDue } from '@/features/domain/checkInDates';
import type { Board } from '@/features/domain/schema';
import { describeCheckIn } from '@/features/vocabulary/describeCheckIn';
import { kindWords } from '@/features/vocabulary/kindWords';
import { plural } from '@/utils/text';
import { useToday } from '@/utils/useToday';

import { CallActions } from './CallActions';
import { CallBadges, type ConcludedProps } from './CallRecord';
import { showRecord } from './navigation';

function Excerpt({ label, text }: { label: string; text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Text variant="small" numberOfLines={1}>
      <Span tone="muted">{`${label}: `}</Span>
      {text}
    </Text>
  );
}

function StandingCall({ board, conclusion }: ConcludedProps): ReactNode {
  const today = useToday();
  const due = isDue(conclusion, today);
  const earlier = board.earlierCalls?.length;
  return (
    <Card testID="conclusion" style={styles.card}>
      <Tappable accessibilityHint="Shows the whole record" onPress={() => showRecord(board.id)}>
        <Row>
          <Column gap="xs" fill>
            <Text strong numberOfLines={2}>
              <Span tone="muted">{`${kindWords(board.kind).concluded}: `}</Span>
              {hypothesisOf(board, conclusion.hypothesisId).title}
            </Text>
            <Row wrap gap="xs">
              <CallBadges board={board} conclusion={conclusion} />
              <Text variant="small" tone={due ? 'accent' : 'muted'} strong={due}>
                {describeCheckIn(conclusion, today)}
                {earlier ? ` · ${plural(earlier, 'earlier call')}` : ''}
              </Text>
            </Row>
            <Excerpt label="Pre-mortem" text={conclusion.preMortem} />
            <Excerpt label="What happened" text={conclusion.outcomeNote} />
          </Column>
          <Icon icon={ChevronRight} tone="muted" size={18} />
        </Row>
      </Tappable>
      <ActionRow>
        <CallActions board={board} conclusion={conclusion} onBoard />
      </ActionRow>
    </Card>
  );
}

function HistoryLink({ boardId, calls }: { boardId: string; calls: number }): ReactNode {
  return (
    <Tappable onPress={() => showRecord(boardId)} testID="earlier-calls" style={styles.link}>
      <Icon icon={History} tone="muted" size={16} />
      <Text variant="small" tone="muted">
        {`Reopened · ${plural(calls, 'earlier call')}`}
      </Text>
      <Icon icon={ChevronRight} tone="muted" size={16} />
    </Tappable>
  );
}

/** A board's record in brief, to sit above its matrix. A tap shows all of it. */
export function ConclusionCard({ board }: { board: Board }): ReactNode {
  const { id, conclusion, earlierCalls = [] } = board;
  if (conclusion) return <StandingCall board={board} conclusion={conclusion} />;
  return earlierCalls.length > 0 && <HistoryLink boardId={id} calls={earlierCalls.length} />;
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: size.target },
});
