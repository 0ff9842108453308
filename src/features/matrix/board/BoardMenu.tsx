import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Pencil from 'lucide-react-native/icons/pencil';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { MenuSheet, type MenuAction } from '@/components/MenuSheet';
import { useCanStep } from '@/features/store/useBoard';
import { useWords } from '@/features/vocabulary/useWords';

import type { BoardSheetProps } from '../sheets';
import { redoAloud, undoAloud } from './history';

export function BoardMenu({ board, open, onClose }: BoardSheetProps): ReactNode {
  const words = useWords();
  const canUndo = useCanStep(board.id, 'past');
  const canRedo = useCanStep(board.id, 'future');
  const history: MenuAction[] = [
    {
      label: 'Undo',
      icon: Undo2,
      disabledReason: canUndo ? undefined : 'Nothing to undo',
      onPress: () => undoAloud(board.id),
    },
    {
      label: 'Redo',
      icon: Redo2,
      disabledReason: canRedo ? undefined : 'Nothing to redo',
      onPress: () => redoAloud(board.id),
    },
  ];
  const actions: MenuAction[] = [
    {
      label: 'Rename',
      detail: board.conclusion ? undefined : 'Change the title or the question',
      icon: Pencil,
      onPress: () => open({ on: 'board', kind: 'rename' }),
    },
    {
      label: 'Save as template',
      icon: LayoutTemplate,
      disabledReason: board.hypotheses.length > 0 ? undefined : `Add a ${words.hypothesis} first`,
      onPress: () => open({ on: 'board', kind: 'template' }),
    },
    ...(board.conclusion ? [] : history),
  ];
  return <MenuSheet title={board.title} actions={actions} onClose={onClose} />;
}
