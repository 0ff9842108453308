import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { announce } from '@/components/platform/announce';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { rateCell, type Cell } from '@/features/journal/cells';
import type { RatingValue } from '@/features/journal/ratings';
import { editBoard, undo } from '@/features/store/edits';
import { useCanStep } from '@/features/store/useBoard';
import { useWords } from '@/features/vocabulary/useWords';
import { formatCount } from '@/utils/text';
import { useLatest } from '@/utils/useLatest';

import { UNDO_KEY } from '../keys/keyMeanings';
import { useKeys } from '../keys/useKeys';
import type { BoardSheetProps } from '../sheets';
import { cellFacts } from './cellFacts';
import { currentCell, step, undoStep, type Pass } from './pass';
import { usePromptHeight } from './RatingPrompt';
import { RatingSheet } from './RatingSheet';

const ARROWS: Record<string, 'skipped' | 'back'> = {
  ArrowRight: 'skipped',
  ArrowDown: 'skipped',
  ArrowLeft: 'back',
  ArrowUp: 'back',
};

interface PassSheetProps extends BoardSheetProps {
  pass: Pass;
  cell: Cell;
}

/** The rating sheet, moving on to the next waiting cell after each tap. */
export function PassSheet({ board, pass, cell, open, onClose }: PassSheetProps): ReactNode {
  const words = useWords();
  const boardId = board.id;
  const { hypothesis, evidence, column } = cellFacts(board, cell);
  // A pass changes no title.
  const [boardAtStart] = useState(board);
  const promptHeight = usePromptHeight(boardAtStart);
  const hasHistory = useCanStep(boardId, 'past');
  const canUndo = pass.lastStep !== undefined && (hasHistory || !pass.lastStep.rated);

  // A tap can land before the last one has rendered, and must still get the next cell.
  const latest = useRef(pass);
  const goTo = (next: Pass): void => {
    latest.current = next;
    open(currentCell(next) && { on: 'pass', pass: next });
  };

  const rate = async (value: RatingValue, note?: string): Promise<boolean> => {
    const before = latest.current;
    const target = currentCell(before);
    if (!target) return false;
    goTo(step(before, 'rated'));
    const saved = await editBoard(boardId, (current) => rateCell(current, target, value, note));
    // The board has gone back to its last saved state, so the pass goes back with it.
    if (!saved && latest.current.position > before.position) goTo(before);
    return saved;
  };
  const move = (how: 'skipped' | 'back'): void => goTo(step(latest.current, how));
  const takeBack = useLatest(() => {
    if (!canUndo) return;
    if (latest.current.lastStep?.rated) void undo(boardId);
    goTo(undoStep(latest.current));
  });

  useKeys((key) => {
    const arrow = ARROWS[key];
    if (arrow) move(arrow);
    if (key === UNDO_KEY) takeBack();
    return arrow !== undefined || key === UNDO_KEY;
  });
  useEffect(() => announce(`${hypothesis}, ${evidence}`), [hypothesis, evidence]);

  const left = formatCount(pass.cells.length - pass.position);
  return (
    <RatingSheet
      board={board}
      cell={cell}
      promptHeight={promptHeight}
      header={
        <View style={styles.header}>
          <View style={styles.progress}>
            <Text testID="pass-progress" variant="small" tone="muted" numberOfLines={1}>
              {`${left} left · ${words.Evidence} ${column + 1} of ${board.evidence.length}`}
            </Text>
            <ProgressBar label="Cells done" value={pass.position / pass.cells.length} />
          </View>
          <IconButton label="Undo" icon={Undo2} disabled={!canUndo} onPress={takeBack} />
        </View>
      }
      action={<Button testID="rate-skip" label="Skip" onPress={() => move('skipped')} />}
      onRate={rate}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  progress: { flex: 1, gap: space.xs },
});
