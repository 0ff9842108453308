import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useTextScale } from '@/components/platform/textSize';
import { showToast } from '@/components/toast';
import { concludeProblem } from '@/features/domain/conclusion';
import { useCanStep } from '@/features/store/useBoard';
import { useWords } from '@/features/vocabulary/useWords';
import { say } from '@/features/vocabulary/words';

import type { Matrix } from '../matrixStore';
import { undoAloud } from './history';

/** Under this width, at the usual text size, Undo is left to the menu. */
const ROOMY_WIDTH = 340;

interface HeaderActionsProps {
  matrix: Matrix;
  readOnly: boolean;
}

export function HeaderActions({ matrix, readOnly }: HeaderActionsProps): ReactNode {
  const { boardId, sheets } = matrix;
  const problem = useStore(matrix, ({ board }) => concludeProblem(board));
  const words = useWords();
  const canUndo = useCanStep(boardId, 'past');
  const roomy = useWindowDimensions().width / useTextScale() >= ROOMY_WIDTH;
  const conclude = (): void => {
    if (problem) showToast(say(words, problem), 'error');
    else router.navigate({ pathname: '/board/[id]/conclude', params: { id: boardId } });
  };
  return (
    <>
      {!readOnly && roomy && (
        <IconButton
          label="Undo"
          icon={Undo2}
          disabled={!canUndo}
          onPress={() => undoAloud(boardId)}
        />
      )}
      <IconButton
        label="Board options"
        icon={Ellipsis}
        onPress={() => sheets.open({ on: 'board', kind: 'menu' })}
      />
      {!readOnly && (
        <Button
          label="Conclude"
          compact
          variant={problem ? 'secondary' : 'primary'}
          onPress={conclude}
        />
      )}
    </>
  );
}
