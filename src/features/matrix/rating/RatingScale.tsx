import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTextScale } from '@/components/platform/textSize';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { radius, space } from '@/components/theme';
import { RATING_VALUES, type Rating, type RatingValue } from '@/features/journal/ratings';
import { RATING_LABELS } from '@/features/vocabulary/labels';

import { RatingTile } from './RatingTile';

const LEVELS = RATING_VALUES.filter((value) => value !== 'na');
/** Five labels need this much width, at the usual text size, to sit side by side. */
const SIDE_BY_SIDE_WIDTH = 300;

interface RatingScaleProps {
  rating: Rating | undefined;
  onRate: (value: RatingValue) => void;
}

export function RatingScale({ rating, onRate }: RatingScaleProps): ReactNode {
  const stacked = useWindowDimensions().width / useTextScale() < SIDE_BY_SIDE_WIDTH;
  return (
    <View role="group" aria-label="Rating" style={stacked ? styles.stack : styles.scale}>
      {LEVELS.map((value) => {
        const chosen = rating?.value === value;
        return (
          <Tappable
            key={value}
            testID={`rate-${value}`}
            aria-label={RATING_LABELS[value]}
            aria-pressed={chosen}
            accessibilityState={{ selected: chosen }}
            onPress={() => onRate(value)}
            style={stacked ? styles.line : styles.level}
          >
            <View style={[styles.tile, stacked && styles.tileInLine]}>
              <RatingTile rating={chosen ? rating : { value, suggested: false }} ringed={chosen} />
            </View>
            <Text variant="caption" strong centered={!stacked}>
              {RATING_LABELS[value]}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: space.sm },
  level: { flex: 1, gap: 6, borderRadius: radius.sm },
  stack: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.sm },
  tile: { height: 56 },
  tileInLine: { width: 72, height: 48 },
});
