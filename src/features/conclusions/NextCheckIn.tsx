import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { space } from '@/components/theme';
import { isDue } from '@/features/domain/checkInDates';
import type { ForecastSummary } from '@/features/domain/summary';
import { describeNextCheckIn } from '@/features/vocabulary/describeCheckIn';
import { useToday } from '@/utils/useToday';

/** Takes this screen's place, so that Back skips a run of finished check-ins. */
export function NextCheckIn({ summary }: { summary: ForecastSummary }): ReactNode {
  const today = useToday();
  const { id, title, forecast } = summary;
  const due = isDue(forecast, today);
  return (
    <Card tone={due ? 'accent' : 'plain'} style={styles.card}>
      <ListRow
        icon={Bell}
        label={describeNextCheckIn(forecast, today)}
        detail={title}
        onPress={() => router.replace(`/board/${id}/check-in`)}
        testID="next-check-in"
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xxs } });
