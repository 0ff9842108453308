import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Board } from '@/features/domain/schema';

import { canStep, redoAloud, undoAloud } from './board/history';
import { REDO_KEYS, UNDO_KEY } from './keys/keyMeanings';
import { useKeys } from './keys/useKeys';
import { MatrixPage } from './MatrixPage';
import { useMatrix, type Matrix } from './matrixStore';
import { PassSheet } from './rating/PassSheet';
import { SheetHost } from './SheetHost';

interface MatrixScreenProps {
  /** Of a board that is loaded. */
  boardId: string;
  /** Shown under the title of a board that has a conclusion, or has had one. */
  record: (board: Board) => ReactNode;
  /** Shown under the title. */
  lesson: ReactNode;
}

export function MatrixScreen({ boardId, record, lesson }: MatrixScreenProps): ReactNode {
  const focused = useIsFocused();
  const matrix = useMatrix(boardId);

  useKeys('screen', (key) => {
    if (!focused) return false;
    const undoing = key === UNDO_KEY && canStep(boardId, 'past');
    const redoing = REDO_KEYS.includes(key) && canStep(boardId, 'future');
    if (!undoing && !redoing) return false;
    matrix.setTyping(false);
    (undoing ? undoAloud : redoAloud)(boardId);
    return true;
  });

  return (
    <>
      <MatrixPage matrix={matrix} record={record} lesson={lesson} />
      <OpenSheet matrix={matrix} />
    </>
  );
}

/** The pass reads the store part by part. Any other sheet is given the whole board. */
function OpenSheet({ matrix }: { matrix: Matrix }): ReactNode {
  const subject = useStore(matrix, ({ board, sheet, facts }) =>
    sheet?.on === 'pass' ? facts && 'pass' : sheet && board,
  );
  if (!subject) return null;
  if (subject === 'pass') return <PassSheet matrix={matrix} />;
  return <SheetHost board={subject} sheets={matrix.sheets} />;
}
