import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { MenuCard } from '@/components/MenuCard';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { isDue } from '@/features/domain/checkInDates';
import type { Outcome } from '@/features/domain/schema';
import type { BoardSummary } from '@/features/domain/summary';
import type { Day } from '@/utils/days';

import { checkInText, leaderText, statusText, updatedText } from './cardText';

const OUTCOME_LOOKS: Record<Outcome, Pick<ComponentProps<typeof Badge>, 'tone' | 'icon'>> = {
  right: { tone: 'positive', icon: Check },
  wrong: { tone: 'danger', icon: X },
  unclear: {},
};

interface BoardCardProps {
  summary: BoardSummary;
  today: Day;
  onMenu: (summary: BoardSummary) => void;
}

export function BoardCard({ summary, today, onMenu }: BoardCardProps): ReactNode {
  const { id, title, leader, forecast } = summary;
  const checkIn = checkInText(summary, today);
  const checkInTone = isDue(forecast, today) ? 'accent' : 'muted';
  return (
    <MenuCard
      title={title}
      onPress={() => router.navigate(`/board/${id}`)}
      onMenu={() => onMenu(summary)}
      testID={`board-${id}`}
    >
      <Row style={styles.line}>
        {leader !== undefined && <Icon icon={Star} tone="accent" size={14} />}
        <Text variant="small" tone={leader === undefined ? 'muted' : 'text'} numberOfLines={2}>
          {leaderText(summary)}
        </Text>
      </Row>
      {checkIn && (
        <Row style={styles.line}>
          <Icon icon={Bell} tone={checkInTone} size={14} />
          <Text variant="small" tone={checkInTone} strong={checkInTone === 'accent'}>
            {checkIn}
          </Text>
        </Row>
      )}
      <Row wrap style={styles.facts}>
        <Badge
          label={statusText(summary)}
          {...(forecast?.outcome && OUTCOME_LOOKS[forecast.outcome])}
        />
        <Text variant="small" tone="muted">
          {updatedText(summary, today)}
        </Text>
      </Row>
    </MenuCard>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: 6 },
  facts: { justifyContent: 'space-between', marginTop: space.xxs },
});
