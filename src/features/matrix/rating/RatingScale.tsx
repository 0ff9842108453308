import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTextScale } from '@/components/platform/textSize';
import { Column, Row } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { radius, size, space } from '@/components/theme';
import { RATING_VALUES, type Rating, type RatingValue } from '@/features/domain/ratings';
import { RATING_LABELS } from '@/features/vocabulary/labels';

import { HAS_KEYBOARD } from '../keys/useKeys';
import { RatingTile } from './RatingTile';

const LEVELS = RATING_VALUES.filter((value) => value !== 'na');
/** Five labels need this much width at the usual text size. With less, only the ends are named. */
const LABELLED_WIDTH = 300;

interface RatingScaleProps {
  rating: Rating | undefined;
  onRate: (value: RatingValue) => void;
}

export function RatingScale({ rating, onRate }: RatingScaleProps): ReactNode {
  const { width } = useWindowDimensions();
  const labelled = Math.min(width, size.column) / useTextScale() >= LABELLED_WIDTH;
  return (
    <Column role="group" aria-label="Rating" gap="xs">
      <View style={styles.scale}>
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
              style={styles.level}
            >
              <View style={styles.tile}>
                <RatingTile
                  rating={chosen ? rating : { value, suggested: false }}
                  ringed={chosen}
                />
              </View>
              {labelled && (
                <Text variant="caption" strong centered>
                  {RATING_LABELS[value]}
                </Text>
              )}
            </Tappable>
          );
        })}
      </View>
      {!labelled && (
        <Row aria-hidden style={styles.ends}>
          <Text variant="caption" strong>
            {RATING_LABELS.against}
          </Text>
          <Text variant="caption" strong>
            {RATING_LABELS.for}
          </Text>
        </Row>
      )}
      {HAS_KEYBOARD && width >= size.column && (
        <Text variant="caption" tone="muted" centered>
          {`Keys 1 to 5 rate, here or on a cell, and 6 is ${RATING_LABELS.na}. Arrow keys move.`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: space.sm },
  level: { flex: 1, gap: 6, borderRadius: radius.sm },
  tile: { height: 56 },
  ends: { justifyContent: 'space-between' },
});
