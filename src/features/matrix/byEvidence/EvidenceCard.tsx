import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { shieldLastTap } from '@/components/platform/lastTap';
import { useTextScale } from '@/components/platform/textSize';
import { Row } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { size, space } from '@/components/theme';
import { setEvidenceAside } from '@/features/domain/evidence';
import type { Evidence } from '@/features/domain/schema';
import { standingOf } from '@/features/domain/standing';
import { namedFirst } from '@/features/domain/whatIf';
import { editAtOnce } from '@/features/store/edits';
import { describeSource } from '@/features/vocabulary/describeSource';
import { describeFirst, describeWhatIf } from '@/features/vocabulary/describeWhatIf';
import { useWords } from '@/features/vocabulary/useWords';
import { listOf } from '@/utils/text';
import { useToday } from '@/utils/useToday';

import { Live } from '../Live';
import { inRun, type Matrix } from '../matrixStore';
import { isNonDiagnostic } from '../why/lead';
import { CardCells } from './CardCells';

/** A card's padding and border, on each side. */
const INSET = space.md + 1;
/** With less than this beside it, the button takes a line of its own. */
const WORDS_WIDTH = 140;

interface EvidenceCardProps {
  matrix: Matrix;
  evidence: Evidence;
  column: number;
  width: number;
  readOnly: boolean;
}

export const EvidenceCard = memo(function EvidenceCard({
  matrix,
  evidence,
  column,
  width,
  readOnly,
}: EvidenceCardProps): ReactNode {
  const { id, title, setAside, falsifiesHypothesisIds } = evidence;
  const words = useWords();
  const scale = useTextScale();
  const source = describeSource(evidence, useToday());
  const rows = useStore(matrix, (state) => state.rows);
  const falsified = rows.flatMap((row, index) =>
    falsifiesHypothesisIds.includes(row.id) ? index + 1 : [],
  );
  const place = `${words.Evidence} ${column + 1}`;
  const toggle = (): void => {
    // The opposite button takes this one's place.
    shieldLastTap();
    void editAtOnce(matrix.boardId, (board) => setEvidenceAside(board, id, !setAside));
  };

  return (
    <Card style={styles.card}>
      <Tappable
        testID={`evidence-${id}`}
        aria-label={`${place}: ${title}`}
        onPress={() => matrix.sheets.open({ on: 'evidence', id, kind: 'details' })}
        style={styles.heading}
      >
        <Text strong tone={setAside ? 'muted' : 'text'}>
          {title}
        </Text>
      </Tappable>
      <Row wrap style={styles.facts}>
        <View style={[styles.words, { flexBasis: WORDS_WIDTH * scale }]}>
          {setAside && <Badge label="Set aside" />}
          <Text variant="small" tone="muted">
            {source ? `${place} · ${source}` : place}
            {!setAside && (
              <Live
                matrix={matrix}
                text={({ board }) => (isNonDiagnostic(board, column) ? ' · alike' : '')}
              />
            )}
          </Text>
          {falsified.length > 0 && (
            <Badge label={`Falsifies ${listOf(falsified)}`} tone={setAside ? 'muted' : 'danger'} />
          )}
        </View>
        {!readOnly && (
          <Button
            testID={`set-aside-${id}`}
            label={setAside ? 'Count it' : 'Set aside'}
            accessibilityLabel={`${setAside ? 'Count it' : 'Set aside'}: ${title}`}
            variant="quiet"
            compact
            onPress={toggle}
            style={styles.toggle}
          />
        )}
      </Row>
      {setAside ? (
        <WhatIf matrix={matrix} evidence={evidence} />
      ) : (
        <CardCells {...{ matrix, rows, evidence, column }} width={width - 2 * INSET} />
      )}
    </Card>
  );
});

function WhatIf({ matrix, evidence }: Pick<EvidenceCardProps, 'matrix' | 'evidence'>): ReactNode {
  // It recounts the whole board, so it waits out a run of ratings as the ranks do.
  const board = useStore(matrix, (state) => (inRun(state) ? undefined : state.board));
  return (
    <Text variant="small" tone="muted">
      {board
        ? (describeWhatIf(board, evidence) ??
          `With it, ${describeFirst(namedFirst(standingOf(board)), 'would still')}`)
        : '\u00a0'}
    </Text>
  );
}

// The buttons' touch areas overhang the card's padding and the gaps beside them.
const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
  heading: { minHeight: size.target, marginVertical: -space.md, paddingVertical: space.md },
  facts: { pointerEvents: 'box-none' },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    pointerEvents: 'none',
  },
  toggle: { marginVertical: -11, marginEnd: -9, marginStart: 'auto' },
});
