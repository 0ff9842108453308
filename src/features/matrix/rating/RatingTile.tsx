import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaleMark } from '@/components/ScaleMark';
import { radius, space, useTheme } from '@/components/theme';
import type { Rating } from '@/features/journal/ratings';
import { RATING_MARKS } from '@/features/vocabulary/ratingMarks';

interface RatingTileProps {
  rating: Rating | undefined;
  noted?: boolean;
  greyed?: boolean;
  ringed?: boolean;
}

/** Fills its parent. A suggestion has a dashed edge and sparkles, and a note is a dot. */
export function RatingTile({ rating, noted, greyed, ringed }: RatingTileProps): ReactNode {
  const { scale, colors } = useTheme();
  const usual = rating && RATING_MARKS[rating.value];
  const mark = usual && greyed ? { ...usual, step: 'neutral' as const } : usual;
  const ink = scale[mark?.step ?? 'neutral'].glyph;
  return (
    <>
      <ScaleMark mark={mark} style={styles.mark} />
      {rating?.suggested && (
        <View aria-hidden style={[styles.suggested, { borderColor: ink }]}>
          <Sparkles size={11} color={ink} />
        </View>
      )}
      {noted && <View style={[styles.note, { backgroundColor: ink }]} />}
      {ringed && <View style={[styles.ring, { borderColor: colors.accent }]} />}
    </>
  );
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
