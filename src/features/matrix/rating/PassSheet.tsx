import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { useAnnouncement } from '@/components/useAnnouncement';
import { rateCell, type Cell } from '@/features/domain/cells';
import type { RatingValue } from '@/features/domain/ratings';
import type { Board } from '@/features/domain/schema';
import { editAtOnce, undo } from '@/features/store/edits';
import { useCanStep } from '@/features/store/useBoard';
import { useLatest } from '@/utils/useLatest';

import { UNDO_KEY } from '../keys/keyMeanings';
import { useKeys } from '../keys/useKeys';
import type { Sheets } from '../sheets';
import { cellFacts } from './cellFacts';
import { currentCell, step, undoStep, type Pass } from './pass';
import { PassProgress, PassPrompt } from './PassParts';
import { RatingSheet } from './RatingSheet';

const ARROWS: Record<string, 'skipped' | 'back'> = {
  ArrowRight: 'skipped',
  ArrowDown: 'skipped',
  ArrowLeft: 'back',
  ArrowUp: 'back',
};

interface PassSheetProps {
  board: Board;
  pass: Pass;
  cell: Cell;
  sheets: Sheets;
  onClose: () => void;
}

/** The rating sheet, moving on to the next waiting cell after each tap. */
export function PassSheet({ board, pass, cell, sheets, onClose }: PassSheetProps): ReactNode {
  const boardId = board.id;
  // A pass changes no title.
  const [boardAtStart] = useState(board);
  const hasHistory = useCanStep(boardId, 'past');
  const canUndo = pass.lastStep !== undefined && (hasHistory || !pass.lastStep.rated);

  // A tap can land before the last one has rendered, and must still get the next cell.
  const latest = useRef(pass);
  const goTo = (next: Pass): void => {
    latest.current = next;
    sheets.open(currentCell(next) && { on: 'pass', pass: next });
  };

  const rate = async (value: RatingValue, note?: string): Promise<boolean> => {
    const before = latest.current;
    const target = currentCell(before);
    if (!target) return false;
    goTo(step(before, 'rated'));
    const saved = await editAtOnce(boardId, (current) => rateCell(current, target, value, note));
    // The board has gone back to its last saved state, so the pass goes back with it.
    if (!saved && latest.current.position > before.position) goTo(before);
    return saved;
  };
  const move = (how: 'skipped' | 'back'): void => goTo(step(latest.current, how));
  const skip = (): void => move('skipped');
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
  const { hypothesis, evidence, rating } = cellFacts(board, cell);
  useAnnouncement(`${hypothesis}, ${evidence}`);

  return (
    <RatingSheet
      board={board}
      cell={cell}
      header={
        <Row gap="xs">
          <PassProgress board={boardAtStart} sheets={sheets} />
          <IconButton label="Undo" icon={Undo2} disabled={!canUndo} onPress={takeBack} />
        </Row>
      }
      prompt={<PassPrompt board={boardAtStart} sheets={sheets} rating={rating} />}
      action={<Button testID="rate-skip" label="Skip" onPress={skip} />}
      onRate={rate}
      onClose={onClose}
    />
  );
}
