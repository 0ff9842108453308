import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { dueBoards, type BoardSummary } from '@/features/domain/summary';
import { formatDay, type Day } from '@/utils/days';
import { formatCount } from '@/utils/text';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 20;

interface DueBannerProps {
  summaries: BoardSummary[];
  today: Day;
}

/** The boards that await a check-in, the longest overdue first. */
export function DueBanner({ summaries, today }: DueBannerProps): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const due = dueBoards(summaries, today);
  if (due.length === 0) return null;

  return (
    <Card tone="accent" testID="due-banner" style={styles.card}>
      <Row>
        <Icon icon={Bell} tone="accent" size={16} />
        <Text variant="small" tone="accent" strong level={2}>
          Check-ins due
        </Text>
      </Row>
      {due.slice(0, shown).map(({ id, title, forecast: { confidence, checkInDate } }) => (
        <ListRow
          key={id}
          label={title}
          detail={`You said ${confidence}% · due ${checkInDate === today ? 'today' : formatDay(checkInDate, today)}`}
          onPress={() => router.navigate(`/board/${id}/check-in`)}
        />
      ))}
      {due.length > shown && (
        <Button
          variant="quiet"
          compact
          label={`${formatCount(due.length - shown)} more due`}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: space.xs } });
