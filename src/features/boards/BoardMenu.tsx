import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuSheet } from '@/components/MenuSheet';
import { PromptSheet } from '@/components/PromptSheet';
import { showToast } from '@/components/toast';
import { renameBoard, type BoardStatus } from '@/features/domain/board';
import { checksFor, TEXT_RULES } from '@/features/domain/limits';
import type { BoardSummary } from '@/features/domain/summary';
import { deleteBoard, duplicateBoard } from '@/features/store/boards';
import { editOnceSaved } from '@/features/store/edits';
import { textKeeper } from '@/features/store/textKeeper';
import { quoted } from '@/utils/text';

const ALSO_LOST: Record<BoardStatus, string> = {
  open: '',
  concluded: ' Its check-in goes too, so it will never count toward your calibration.',
  resolved: ' It also leaves your calibration record, so your curve and score may change.',
};

interface BoardMenuProps {
  summary: BoardSummary;
  onClose: () => void;
}

export function BoardMenu({ summary: { id, title, status }, onClose }: BoardMenuProps): ReactNode {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  const finish = async (work: Promise<unknown>, message: string): Promise<boolean> => {
    if (!(await work)) return false;
    onClose();
    showToast(message);
    return true;
  };

  if (step === 'rename') {
    return (
      <PromptSheet
        title="Rename board"
        label="Title"
        initialValue={title}
        keeper={textKeeper(`title:${id}`, title)}
        {...checksFor(TEXT_RULES.boardTitle)}
        onSubmit={(text) =>
          finish(
            editOnceSaved(id, (board) => renameBoard(board, text)),
            'Board renamed',
          )
        }
        onClose={onClose}
      />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmSheet
        title="Delete this board?"
        message={`${quoted(title)} will be deleted for good.${ALSO_LOST[status]}`}
        confirmLabel="Delete board"
        danger
        onConfirm={() => finish(deleteBoard(id), 'Board deleted')}
        onClose={onClose}
      />
    );
  }
  return (
    <MenuSheet
      title={title}
      staysOpen
      onClose={onClose}
      actions={[
        { label: 'Rename', icon: Pencil, onPress: () => setStep('rename') },
        {
          label: 'Duplicate',
          icon: Copy,
          onPress: () => finish(duplicateBoard(id), 'Duplicated as a new open board'),
        },
        { label: 'Delete', icon: Trash, danger: true, onPress: () => setStep('delete') },
      ]}
    />
  );
}
