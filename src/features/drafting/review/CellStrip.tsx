import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { RatingCell } from '@/features/ratings/RatingCell';
import { describeRating } from '@/features/vocabulary/describeRating';

import type { ProposedEvidence, ProposedHypothesis } from './proposal';

/** Five cells are 44 pt wide with their gaps on the narrowest phone. */
const MOST_ON_A_LINE = 5;
const FEWEST_ON_A_LINE = 3;

interface CellStripProps {
  hypothesis: ProposedHypothesis;
  evidence: ProposedEvidence[];
  onOpen: (evidenceId: string) => void;
}

/** One hypothesis's ratings, each under its evidence's number. */
export function CellStrip({ hypothesis, evidence, onOpen }: CellStripProps): ReactNode {
  if (evidence.length === 0) return null;
  const lines = Math.ceil(evidence.length / MOST_ON_A_LINE);
  const onALine = Math.max(Math.ceil(evidence.length / lines), FEWEST_ON_A_LINE);
  return (
    <View style={styles.strip}>
      {evidence.map(({ id, title }, column) => {
        const rating = hypothesis.cells[id] ?? undefined;
        return (
          <View key={id} style={[styles.slot, { width: `${Math.floor(1000 / onALine) / 10}%` }]}>
            <Text aria-hidden variant="caption" tone="muted" centered>
              {column + 1}
            </Text>
            <RatingCell
              rating={rating}
              label={`${hypothesis.title}. ${title}. ${describeRating(rating)}`}
              onPress={() => onOpen(id)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.xs,
    marginHorizontal: -3,
    paddingBottom: space.md,
  },
  slot: { gap: space.xxs, paddingHorizontal: 3 },
});
