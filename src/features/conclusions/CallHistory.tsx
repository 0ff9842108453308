import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useTextScale } from '@/components/platform/textSize';
import { Column, Row } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Span, Text } from '@/components/Text';
import { makeStyles, radius, size, space, typeScale } from '@/components/theme';
import { hypothesisOf } from '@/features/domain/board';
import { cameTrue } from '@/features/domain/hindsight';
import type { Board, Conclusion, EarlierCall } from '@/features/domain/schema';
import { formatDayOf } from '@/utils/days';
import { embedded } from '@/utils/text';
import { useToday } from '@/utils/useToday';

import { CallStatements, OutcomeBadge } from './CallRecord';

const DOT = 10;

function Milestone({ standing, children }: { standing?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const firstLine = typeScale.body.line * useTextScale();
  return (
    <Row gap="md" style={styles.milestone}>
      <View style={[styles.rail, { paddingTop: (firstLine - DOT) / 2 }]}>
        <View style={[styles.dot, standing && styles.standing]} />
        <View style={styles.line} />
      </View>
      <Column gap="sm" fill style={styles.body}>
        {children}
      </Column>
    </Row>
  );
}

interface CallLineProps {
  call: Pick<Conclusion, 'confidence' | 'concludedAt'>;
  title: string;
}

function CallLine({ call, title }: CallLineProps): ReactNode {
  const today = useToday();
  return (
    <Text>
      <Span strong>{`${call.confidence}%`}</Span>
      {` on ${embedded(title)}`}
      <Span tone="muted">{` · ${formatDayOf(call.concludedAt, today)}`}</Span>
    </Text>
  );
}

function WithdrawnCall({ board, call }: { board: Board; call: EarlierCall }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const hit = cameTrue(board, call);
  const reopened = `Reopened ${formatDayOf(call.reopenedAt, today)}`;
  return (
    <Milestone>
      <Tappable
        aria-expanded={open}
        accessibilityHint="Shows what you wrote then"
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      >
        <Column gap="xxs" fill>
          <CallLine call={call} title={call.hypothesisTitle} />
          <Text variant="small" tone="muted">
            {call.reopenNote ? `${reopened}: ${embedded(call.reopenNote)}` : reopened}
          </Text>
          {hit !== undefined && <OutcomeBadge outcome={hit ? 'right' : 'wrong'} />}
        </Column>
        <Icon icon={open ? ChevronUp : ChevronDown} tone="muted" size={18} />
      </Tappable>
      {open && <CallStatements call={call} past />}
    </Milestone>
  );
}

/** Every call on a board that has been reopened, the latest first. */
export function CallHistory({ board }: { board: Board }): ReactNode {
  const { conclusion, earlierCalls = [] } = board;
  if (earlierCalls.length === 0) return null;
  return (
    <Column gap="sm" testID="call-history">
      <Text variant="small" tone="muted" strong level={2}>
        How you got here
      </Text>
      <View>
        {conclusion && (
          <Milestone standing>
            <CallLine
              call={conclusion}
              title={hypothesisOf(board, conclusion.hypothesisId).title}
            />
          </Milestone>
        )}
        {earlierCalls
          .map((call, index) => <WithdrawnCall key={index} board={board} call={call} />)
          .reverse()}
      </View>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  milestone: { alignItems: 'stretch' },
  rail: { alignItems: 'center', gap: space.xs },
  dot: { width: DOT, height: DOT, borderRadius: radius.round, backgroundColor: colors.outline },
  standing: { backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
  body: { paddingBottom: space.md },
  toggle: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, minHeight: size.target },
}));
