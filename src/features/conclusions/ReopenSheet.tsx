import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { reopen } from '@/features/domain/conclusion';
import { editOnceSaved } from '@/features/store/edits';

const EFFECT =
  'Reopening deletes the conclusion, its confidence and its reminder. Your pre-mortem is kept for next time.';
const DUE = 'This check-in is due, and dropping a forecast now would flatter your calibration.';

interface ReopenSheetProps {
  boardId: string;
  due: boolean;
  onCheckIn: () => void;
  onClose: () => void;
}

export function ReopenSheet({ boardId, due, onCheckIn, onClose }: ReopenSheetProps): ReactNode {
  const confirm = async (): Promise<void> => {
    if (await editOnceSaved(boardId, reopen)) onClose();
  };
  return (
    <ConfirmSheet
      title={due ? 'Check in first?' : 'Reopen this board?'}
      message={due ? `${DUE} ${EFFECT}` : EFFECT}
      alternative={due ? { label: 'Check in', onPress: onCheckIn } : undefined}
      confirmLabel={due ? 'Reopen anyway' : 'Reopen'}
      danger
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
