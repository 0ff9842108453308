import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuSheet } from '@/components/MenuSheet';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import type { BoardStatus } from '@/features/domain/board';
import type { BoardSummary } from '@/features/domain/summary';
import { RenameSheet } from '@/features/forms/RenameSheet';
import { deleteBoard, duplicateBoard } from '@/features/store/boards';
import { useJournalState } from '@/features/store/state';
import { useBoard } from '@/features/store/useBoard';
import { quoted } from '@/utils/text';

const ALSO_LOST: Record<BoardStatus, string> = {
  open: '',
  concluded: ' Its check-in goes too, so it will never count toward your calibration.',
  resolved: ' It also leaves your calibration record, so your curve and score may change.',
};

/** The question is not in a summary, so the board is read first. */
function Rename({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const presence = useBoard(id);
  const board = useJournalState((state) => state.loaded[id]?.board);
  if (board) return <RenameSheet board={board} onClose={onClose} />;
  if (presence === 'loading') return null;
  return (
    <Sheet title="Rename board" onClose={onClose}>
      <Text>This board could not be read. Open it to see what you can do.</Text>
    </Sheet>
  );
}

interface BoardMenuProps {
  summary: BoardSummary;
  onClose: () => void;
}

export function BoardMenu({ summary: { id, title, status }, onClose }: BoardMenuProps): ReactNode {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  const finish = async (work: Promise<unknown>, message: string): Promise<void> => {
    if (!(await work)) return;
    onClose();
    showToast(message);
  };

  if (step === 'rename') {
    return <Rename id={id} onClose={onClose} />;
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
