import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useTextScale } from '@/components/platform/textSize';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { radius, size, space } from '@/components/theme';
import { RATING_VALUES, type Rating, type RatingValue } from '@/features/domain/ratings';
import { describeRating } from '@/features/vocabulary/describeRating';
import { RATING_LABELS } from '@/features/vocabulary/labels';

import { RatingCell } from './RatingCell';
import { LARGEST_LABEL_SCALE } from './sheetRoom';
import { SuggestionRing } from './SuggestionRing';
import { cellHeight } from './useCellDrawing';

const LEVELS = RATING_VALUES.filter((value) => value !== 'na');
/** Five labels need this much width at the usual text size. With less, only the ends are named. */
const LABELLED_WIDTH = 300;
/** How much taller than a cell a labelled choice is. */
const TALLER = 12;

interface RatingScaleProps {
  rating: Rating | undefined;
  suggestedLevel: SharedValue<number> | undefined;
  onRate: (value: RatingValue) => void;
}

export function RatingScale({ rating, suggestedLevel, onRate }: RatingScaleProps): ReactNode {
  const { width } = useWindowDimensions();
  const scale = useTextScale();
  const labelled = Math.min(width, size.column) / scale >= LABELLED_WIDTH;
  return (
    <View role="group" aria-label="Rating">
      <View style={styles.scale}>
        {LEVELS.map((value) => {
          const own = { value, suggested: false };
          const shown = rating?.value === value ? rating : own;
          const chosen = shown === rating && !rating.suggested;
          return (
            <Tappable
              key={value}
              testID={`rate-${value}`}
              aria-label={describeRating(shown)}
              aria-pressed={chosen}
              accessibilityState={{ selected: chosen }}
              onPress={() => onRate(value)}
              style={styles.level}
            >
              <RatingCell
                rating={shown}
                ringed={shown === rating}
                style={labelled && (shown.suggested ? styles.tallOutline : styles.tall)}
              />
              {labelled && (
                <Text variant="caption" strong centered>
                  {RATING_LABELS[value]}
                </Text>
              )}
            </Tappable>
          );
        })}
      </View>
      {suggestedLevel && (
        <SuggestionRing
          level={suggestedLevel}
          height={cellHeight(scale) + (labelled ? TALLER : 0)}
        />
      )}
      {!labelled && (
        <View aria-hidden style={styles.ends}>
          {[RATING_LABELS.against, RATING_LABELS.for].map((end) => (
            <Text key={end} variant="caption" strong maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
              {end}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: space.sm },
  level: { flex: 1, gap: 6, borderRadius: radius.sm },
  tall: { paddingVertical: 10.5 + TALLER / 2 },
  tallOutline: { paddingVertical: 9.5 + TALLER / 2 },
  ends: { flexDirection: 'row', justifyContent: 'space-between', marginTop: space.xxs },
});
