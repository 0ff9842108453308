import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { radius, space, useTheme } from '@/components/theme';

const LEVELS = 5;
const OFFSET = 4;

interface SuggestionRingProps {
  /** The suggested choice's place on the scale. Off the scale, nothing shows. */
  level: SharedValue<number>;
  /** Of a choice's tile. */
  height: number;
}

/** Marks the suggested choice from cell to cell, without a render. */
export function SuggestionRing({ level, height }: SuggestionRingProps): ReactNode {
  const { colors } = useTheme();
  const place = useAnimatedStyle(() => {
    const shown = level.get() >= 0 && level.get() < LEVELS;
    return { left: `${shown ? (100 / LEVELS) * level.get() : 0}%`, opacity: shown ? 1 : 0 };
  });
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.slot, place]}>
        <View style={[styles.ring, { height: height + 2 * OFFSET, borderColor: colors.accent }]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: -OFFSET,
    left: -OFFSET,
    right: OFFSET - space.sm,
    pointerEvents: 'none',
  },
  slot: { width: `${100 / LEVELS}%` },
  ring: { borderWidth: 2, borderStyle: 'dashed', borderRadius: radius.sm + OFFSET },
});
