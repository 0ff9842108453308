import Ban from 'lucide-react-native/icons/ban';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useTextScale } from '@/components/platform/textSize';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';

/** Room for the word "Tied", which grows with the text size. */
const WORD_WIDTH = 25;

interface RankMarkProps {
  /** A ruled-out row has none. */
  rank: number | undefined;
  tied: boolean;
  leading: boolean;
}

export function RankMark({ rank, tied, leading }: RankMarkProps): ReactNode {
  const width = WORD_WIDTH * useTextScale() + space.xs;
  const label = rank
    ? `Rank ${rank}${tied ? ', tied' : ''}${leading ? ', leading' : ''}`
    : 'No rank';
  return (
    <View accessible role="img" aria-label={label} style={[styles.mark, { width }]}>
      {leading || !rank ? (
        <View style={styles.icon}>
          <Icon icon={leading ? Star : Ban} tone={leading ? 'accent' : 'muted'} filled={leading} />
        </View>
      ) : (
        <Text variant="title" tone="muted">
          {rank}
        </Text>
      )}
      {tied && (
        <Text variant="caption" tone="muted">
          Tied
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', marginLeft: space.md, marginRight: 6, paddingTop: 6 },
  icon: { paddingTop: space.xs },
});
