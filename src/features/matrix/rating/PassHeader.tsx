import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { useTextScale } from '@/components/platform/textSize';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { makeStyles, radius, typeScale } from '@/components/theme';
import { LARGEST_LABEL_SCALE } from '@/features/ratings/sheetRoom';
import { useWords } from '@/features/vocabulary/useWords';
import { formatCount } from '@/utils/text';

import { Live } from '../Live';
import type { Matrix, MatrixState } from '../matrixStore';
import { passIn } from './passActions';

export function PassHeader({ matrix, onUndo }: { matrix: Matrix; onUndo: () => void }): ReactNode {
  const words = useWords();
  const labelId = useId();
  const labelScale = Math.min(useTextScale(), LARGEST_LABEL_SCALE);
  const canUndo = useStore(matrix, (state) => passIn(state)?.lastStep !== undefined);
  const progress = (state: MatrixState): string | undefined => {
    const pass = passIn(state);
    const { evidence } = state.board;
    const column = evidence.findIndex(({ id }) => id === state.cell?.evidenceId);
    const place = `${words.Evidence} ${column + 1} of ${evidence.length}`;
    return pass && `${formatCount(pass.cells.length - pass.position)} left · ${place}`;
  };
  return (
    <Row gap="xs">
      {/* Named by its words: a numeric value would render two more components at each tap. */}
      <Column fill gap="xs" accessible role="progressbar" aria-labelledby={labelId}>
        <View style={{ height: typeScale.small.line * labelScale }}>
          <View id={labelId} testID="pass-header" style={StyleSheet.absoluteFill}>
            <Text
              testID="pass-progress"
              variant="small"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
            >
              <Live matrix={matrix} text={progress} />
            </Text>
          </View>
        </View>
        <CellsDone matrix={matrix} />
      </Column>
      <IconButton label="Undo" icon={Undo2} disabled={!canUndo} onPress={onUndo} />
    </Row>
  );
}

/** It repeats the words above it, and moves with the next frame, without a render. */
function CellsDone({ matrix }: { matrix: Matrix }): ReactNode {
  const styles = useStyles();
  const done = useSharedValue(0);
  useEffect(
    () =>
      matrix.subscribe((state) => {
        const pass = passIn(state);
        if (pass) requestAnimationFrame(() => done.set(pass.position / pass.cells.length));
      }),
    [matrix, done],
  );
  const fill = useAnimatedStyle(() => ({ transform: [{ scaleX: done.get() }] }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, fill]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.line },
  fill: { height: 4, transformOrigin: 'left', backgroundColor: colors.accent },
}));
