import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { MenuCard } from '@/components/MenuCard';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { isDue } from '@/features/domain/checkInDates';

import { boardItem, type BoardItemProps } from './boardItem';
import { leaderText, statusText, updatedText } from './cardText';

export function BoardCard({ summary, today, onMenu }: BoardItemProps): ReactNode {
  const { leader, forecast } = summary;
  return (
    <MenuCard {...boardItem(summary, onMenu)}>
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
