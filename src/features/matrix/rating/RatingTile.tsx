import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaleMark, type Mark } from '@/components/ScaleMark';
import { radius, space, useTheme } from '@/components/theme';
import type { Rating } from '@/features/domain/ratings';
import { RATING_MARKS } from '@/features/vocabulary/ratingMarks';

/** Fills its parent. */
export function RatingTile({
  rating,
  ringed,
}: {
  rating: Rating | undefined;
  ringed?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const mark = rating && RATING_MARKS[rating.value];
  return (
    <>
      <ScaleMark mark={mark} style={styles.mark} />
      {mark && rating.suggested && <SuggestedEdge mark={mark} />}
      {ringed && <View style={[styles.ring, { borderColor: colors.accent }]} />}
    </>
  );
}

export function SuggestedEdge({ mark }: { mark: Mark }): ReactNode {
  const ink = useTheme().scale[mark.step].glyph;
  return (
    <View aria-hidden style={[styles.suggested, { borderColor: ink }]}>
      <Sparkles size={11} color={ink} />
    </View>
  );
}

export function NoteDot({ mark }: { mark: Mark }): ReactNode {
  return <View style={[styles.note, { backgroundColor: useTheme().scale[mark.step].glyph }]} />;
}

const RING_GAP = 3;

const styles = StyleSheet.create({
  mark: { flex: 1 },
  suggested: {
    position: 'absolute',
    inset: 0,
    padding: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.sm,
  },
  note: { position: 'absolute', top: 6, right: 6, width: 6, height: 6, borderRadius: space.xs },
  ring: {
    position: 'absolute',
    inset: -RING_GAP,
    borderWidth: 2,
    borderRadius: radius.sm + RING_GAP,
  },
});
