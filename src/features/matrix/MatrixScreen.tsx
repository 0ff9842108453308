import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Board } from '@/features/domain/schema';
import { useCanStep } from '@/features/store/useBoard';
import { useLatest } from '@/utils/useLatest';

import { redoAloud, undoAloud } from './board/history';
import { REDO_KEYS, UNDO_KEY } from './keys/keyMeanings';
import { useCellKeys } from './keys/useCellKeys';
import { useKeys } from './keys/useKeys';
import { MatrixPage } from './MatrixPage';
import { startPass } from './rating/pass';
import { SheetHost } from './SheetHost';
import { cellBeingRated, createSheets } from './sheets';
import { useSettled } from './useSettled';

interface MatrixScreenProps {
  board: Board;
  /** Shown above the grid once the board is concluded. */
  conclusion: ReactNode;
}

/**
 * While cells are being rated the page keeps the board that it had, so its rows hold still and a
 * tap does not render it. The few parts that a rating changes follow the store themselves.
 */
export function MatrixScreen({ board, conclusion }: MatrixScreenProps): ReactNode {
  const boardId = board.id;
  const focused = useIsFocused();
  const [sheets] = useState(createSheets);
  const cellKeys = useCellKeys(boardId);
  const rating = useStore(sheets, (sheet) => cellBeingRated(sheet) !== undefined);
  const settled = useSettled(board, rating || cellKeys.rating);

  const canUndo = useCanStep(boardId, 'past');
  const canRedo = useCanStep(boardId, 'future');
  const rateWaiting = useLatest(() => sheets.open({ on: 'pass', pass: startPass(board) }));
  useKeys((key) => {
    const undoing = canUndo && key === UNDO_KEY;
    const redoing = canRedo && REDO_KEYS.includes(key);
    if (sheets.getState() || !focused || !(undoing || redoing)) return false;
    cellKeys.settle();
    (undoing ? undoAloud : redoAloud)(boardId);
    return true;
  });

  return (
    <>
      <MatrixPage
        board={settled}
        conclusion={board.conclusion && conclusion}
        sheets={sheets}
        onRateWaiting={rateWaiting}
        onCellKey={cellKeys.onCellKey}
      />
      <SheetHost board={board} sheets={sheets} />
    </>
  );
}
