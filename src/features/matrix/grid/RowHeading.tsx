import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Span, Text } from '@/components/Text';
import { size, space } from '@/components/theme';
import { isActive, type FalsifierState } from '@/features/domain/board';
import { reinstate } from '@/features/domain/hypotheses';
import { tallyOf } from '@/features/domain/scores';
import { editAtOnce } from '@/features/store/edits';

import type { OpenSheet } from '../sheets';
import { GUTTER } from './geometry';
import { RankMark } from './RankMark';
import { RowMarkers } from './RowMarkers';
import { RowScores } from './RowScores';
import type { RowSubject } from './useLiveRow';

export interface RowHeadingProps extends RowSubject {
  readOnly: boolean;
  rank: number | undefined;
  tied: boolean;
  leading: boolean;
  bayes: boolean;
  falsifier: FalsifierState;
  open: OpenSheet;
}

export function RowHeading({
  boardId,
  evidence,
  readOnly,
  hypothesis,
  rank,
  tied,
  leading,
  bayes,
  falsifier,
  open,
}: RowHeadingProps): ReactNode {
  const { id, title, steelMan } = hypothesis;
  const { oneSided } = tallyOf({ evidence }, hypothesis);
  const active = isActive(hypothesis);
  const tone = active ? 'text' : 'muted';
  return (
    <View testID={`hypothesis-${id}`} style={styles.heading}>
      <RankMark rank={rank} tied={tied} leading={leading} />
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Tappable
            testID={`row-menu-${id}`}
            aria-label={`${title}, ${readOnly ? 'details' : 'options'}`}
            onPress={() => open({ on: 'hypothesis', id, kind: 'details' })}
            style={styles.menu}
          >
            <Text strong tone={tone} style={styles.title}>
              {title}
            </Text>
            <Icon icon={Ellipsis} tone="muted" />
          </Tappable>
        </View>
        <View style={styles.facts}>
          <RowScores boardId={boardId} evidence={evidence} hypothesis={hypothesis} bayes={bayes} />
          <RowMarkers id={id} oneSided={oneSided} falsifier={falsifier} open={open} />
        </View>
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
  titleLine: { marginBottom: 1 - TITLE_PADDING.bottom },
  menu: {
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.target,
    paddingTop: TITLE_PADDING.top,
    paddingBottom: TITLE_PADDING.bottom,
  },
  title: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  steelMan: { marginTop: space.xs },
  reinstate: { alignSelf: 'flex-start', marginStart: -9, marginBottom: -space.sm },
});
