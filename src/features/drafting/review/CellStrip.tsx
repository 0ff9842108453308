import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScaleMark } from '@/components/ScaleMark';
import { Row } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { radius, size, space, useTheme } from '@/components/theme';
import { describeRating } from '@/features/vocabulary/describeRating';
import { RATING_MARKS } from '@/features/vocabulary/ratingMarks';

import type { Proposal } from './proposal';

interface CellStripProps {
  hypothesis: Proposal['hypotheses'][number];
  evidence: Proposal['evidence'];
  onOpen: (column: number) => void;
}

/** One hypothesis's ratings, each under its evidence's number. */
export function CellStrip({ hypothesis, evidence, onOpen }: CellStripProps): ReactNode {
  const { scale } = useTheme();
  return (
    <Row wrap style={styles.strip}>
      {hypothesis.cells.map((cell, column) => {
        const mark = cell ? RATING_MARKS[cell.value] : undefined;
        const dashed = mark &&
          cell?.suggested && [styles.dashed, { borderColor: scale[mark.step].glyph }];
        return (
          <Tappable
            key={column}
            aria-label={`${hypothesis.title}. ${evidence[column]?.title}. ${describeRating(cell ?? undefined)}`}
            onPress={() => onOpen(column)}
            style={styles.cell}
          >
            <Text aria-hidden variant="caption" tone="muted" centered>
              {column + 1}
            </Text>
            <ScaleMark mark={mark} style={dashed} />
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: space.md },
  cell: { minWidth: size.target + space.sm, gap: space.xxs, borderRadius: radius.sm },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
