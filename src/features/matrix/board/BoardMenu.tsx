import CheckCheck from 'lucide-react-native/icons/check-check';
import Eraser from 'lucide-react-native/icons/eraser';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Pencil from 'lucide-react-native/icons/pencil';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Signpost from 'lucide-react-native/icons/signpost';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { MenuSheet, type MenuAction } from '@/components/MenuSheet';
import { showToast } from '@/components/toast';
import { acceptSuggestions, clearSuggestions, countSuggestions } from '@/features/domain/cells';
import type { Board } from '@/features/domain/schema';
import { editAtOnce } from '@/features/store/edits';
import { useCanStep } from '@/features/store/useBoard';
import { kindWords } from '@/features/vocabulary/kindWords';
import { useWords } from '@/features/vocabulary/useWords';
import { plural } from '@/utils/text';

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
  const description: MenuAction = {
    label: 'Your description',
    detail: 'The paragraph that it was drafted from',
    icon: FileText,
    onPress: () => open({ on: 'board', kind: 'description' }),
  };
  const actions: MenuAction[] = [
    ...suggestionActions(board),
    {
      label: 'Rename',
      detail: board.conclusion ? undefined : 'Change the title or the question',
      icon: Pencil,
      onPress: () => open({ on: 'board', kind: 'rename' }),
    },
    {
      label: 'Kind of board',
      detail: kindWords(board.kind).purpose,
      icon: Signpost,
      onPress: () => open({ on: 'board', kind: 'kind' }),
    },
    ...(board.description ? [description] : []),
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

function suggestionActions(board: Board): MenuAction[] {
  const count = board.conclusion ? 0 : countSuggestions(board);
  if (count === 0) return [];
  const settle = async (edit: (board: Board) => Board, done: string): Promise<void> => {
    const left = countSuggestions(edit(board));
    if (!(await editAtOnce(board.id, edit))) return;
    const kept = left > 0 ? ` Kept: ${left} with a note of yours.` : '';
    showToast(`${plural(count - left, 'suggestion')} ${done}.${kept}`);
  };
  return [
    {
      label: 'Accept all suggestions',
      detail: `${plural(count, 'rating')} by the model will count as your own`,
      icon: CheckCheck,
      onPress: () => settle(acceptSuggestions, 'accepted'),
    },
    {
      label: 'Clear all suggestions',
      detail: 'Your own ratings stay',
      icon: Eraser,
      onPress: () => settle(clearSuggestions, 'cleared'),
    },
  ];
}
