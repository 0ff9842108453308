import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { MenuCard } from '@/components/MenuCard';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { isDue } from '@/features/journal/checkInDates';
import type { BoardSummary } from '@/features/journal/summary';
import type { Day } from '@/utils/days';

import { leaderText, statusText, updatedText } from './cardText';

export interface BoardCardProps {
  summary: BoardSummary;
  today: Day;
  onMenu: (summary: BoardSummary) => void;
}

export function BoardCard({ summary, today, onMenu }: BoardCardProps): ReactNode {
  const { id, title, leader, forecast } = summary;
  return (
    <MenuCard
      title={title}
      onPress={() => router.navigate(`/board/${id}`)}
      onMenu={() => onMenu(summary)}
      testID={`board-${id}`}
    >
      <Row style={styles.leader}>
        {leader !== undefined && <Icon icon={Star} tone="accent" size={14} />}
        <Text variant="small" tone={leader === undefined ? 'muted' : 'text'} numberOfLines={2}>
          {leaderText(summary)}
        </Text>
      </Row>
      <Row wrap style={styles.facts}>
        <Badge
          label={statusText(summary, today)}
          tone={isDue(forecast, today) ? 'accent' : 'muted'}
        />
        <Text variant="small" tone="muted">
          {updatedText(summary, today)}
        </Text>
      </Row>
    </MenuCard>
  );
}

const styles = StyleSheet.create({
  leader: { columnGap: 6 },
  facts: { justifyContent: 'space-between', marginTop: space.xxs },
});
