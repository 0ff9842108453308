import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Span, Text } from '@/components/Text';
import { size, space } from '@/components/theme';
import { reinstate } from '@/features/domain/hypotheses';
import { editAtOnce } from '@/features/store/edits';

import type { Matrix } from '../matrixStore';
import type { Row } from '../rows';
import { GUTTER } from './geometry';
import { RankMark } from './RankMark';
import { RowMarkers } from './RowMarkers';
import { RowScores } from './RowScores';

export interface RowHeadingProps {
  matrix: Matrix;
  row: Row;
  readOnly: boolean;
  bayes: boolean;
}

export function RowHeading({ matrix, row, readOnly, bayes }: RowHeadingProps): ReactNode {
  const { boardId, sheets } = matrix;
  const { id, title, steelMan, active, place } = row;
  const tone = active ? 'text' : 'muted';
  return (
    <View testID={`hypothesis-${id}`} style={styles.heading}>
      <RankMark rank={place.rank} tied={place.tied} leading={place.leading} />
      <View style={styles.words}>
        <Tappable
          testID={`row-menu-${id}`}
          aria-label={`${title}, ${readOnly ? 'details' : 'options'}`}
          onPress={() => sheets.open({ on: 'hypothesis', id, kind: 'details' })}
          style={styles.menu}
        >
          <Text strong tone={tone} style={styles.title}>
            {title}
          </Text>
          <Icon icon={Ellipsis} tone="muted" />
        </Tappable>
        <RowScores matrix={matrix} id={id} active={active} bayes={bayes} />
        <RowMarkers matrix={matrix} row={row} />
        {!active && (
          <Text variant="small" tone="muted" numberOfLines={3} style={styles.steelMan}>
            <Span strong>Best case: </Span>
            {steelMan}
          </Text>
        )}
        {!active && !readOnly && (
          <Button
            label="Reinstate"
            accessibilityLabel={`Reinstate ${title}`}
            icon={RotateCcw}
            variant="quiet"
            compact
            onPress={() => editAtOnce(boardId, (board) => reinstate(board, id))}
            style={styles.reinstate}
          />
        )}
      </View>
    </View>
  );
}

const TITLE_PADDING = { top: 10, bottom: 13 };

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', paddingRight: GUTTER, paddingBottom: space.sm },
  words: { flex: 1 },
  // The button reaches down behind the scores, to be as tall as a thumb needs.
  menu: {
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.target,
    paddingTop: TITLE_PADDING.top,
    paddingBottom: TITLE_PADDING.bottom,
    marginBottom: 1 - TITLE_PADDING.bottom,
  },
  title: { flex: 1 },
  steelMan: { marginTop: space.xs },
  reinstate: { alignSelf: 'flex-start', marginStart: -9, marginBottom: -space.sm },
});
