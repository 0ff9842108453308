import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Span, Text } from '@/components/Text';
import { space } from '@/components/theme';
import { useWords } from '@/features/vocabulary/useWords';
import { embedded } from '@/utils/text';

import type { Matrix } from '../matrixStore';
import type { Row } from '../rows';
import { verdictOn } from '../verdictOn';

const FOLDED_LINES = 6;

/** The hypotheses in rank order, under the numbers that their cells carry. */
export function Legend({ matrix }: { matrix: Matrix }): ReactNode {
  const words = useWords();
  const rows = useStore(matrix, (state) => state.rows);
  const [unfolded, setUnfolded] = useState(false);
  const foldable = rows.length > FOLDED_LINES + 1;
  return (
    <View role="group" aria-label={words.Hypotheses} style={styles.legend}>
      {(foldable && !unfolded ? rows.slice(0, FOLDED_LINES) : rows).map((row, index) => (
        <Entry key={row.id} matrix={matrix} row={row} number={index + 1} />
      ))}
      {foldable && (
        <Button
          label={unfolded ? 'Show fewer' : `Show all ${rows.length} ${words.hypotheses}`}
          variant="quiet"
          compact
          onPress={() => setUnfolded(!unfolded)}
          style={styles.fold}
        />
      )}
    </View>
  );
}

function Entry({ matrix, row, number }: { matrix: Matrix; row: Row; number: number }): ReactNode {
  const { leading, tied, rank } = row.place;
  const verdict = useStore(matrix, ({ board }) => verdictOn(board, row.id));
  const standing = !row.active
    ? 'Ruled out'
    : leading
      ? 'Leads'
      : tied && rank !== number && `Tied with ${rank}`;
  return (
    <Text variant="small" tone={row.active ? 'text' : 'muted'}>
      <Span strong tone={leading ? 'accent' : 'muted'}>{`${number}  `}</Span>
      {embedded(row.title)}
      {standing && <Span tone={leading ? 'accent' : 'muted'}>{` · ${standing}`}</Span>}
      {verdict && <Span strong tone="accent">{` · ${verdict}`}</Span>}
    </Text>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.xxs },
  fold: { alignSelf: 'flex-start', marginStart: -9, marginVertical: -space.sm },
});
