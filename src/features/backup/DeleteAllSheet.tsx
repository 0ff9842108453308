import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { deleteEverything } from '@/features/store/journal';
import { useJournalState } from '@/features/store/state';
import { plural } from '@/utils/text';

import { deviceFiles } from './files/deviceFiles';

/** Resolves to whether the journal is gone. Reminders follow the journal, so they go with it. */
async function deleteAll(): Promise<boolean> {
  if (!(await deleteEverything())) return false;
  try {
    deviceFiles.clearCache();
    showToast('All data deleted.');
  } catch {
    showToast("The journal is deleted, but a cached export couldn't be. Try again.", 'error');
  }
  return true;
}

interface DeleteAllSheetProps {
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteAllSheet({ onDeleted, onClose }: DeleteAllSheetProps): ReactNode {
  const boards = useJournalState((state) => state.summaries.length);
  return (
    <ConfirmSheet
      title="Delete all data?"
      message={`This removes ${plural(boards, 'board')}, your calibration record, templates, unsaved text, reminders and settings from this device. Only a backup that you exported can bring them back.`}
      confirmLabel="Delete everything"
      confirmTestID="delete-all-confirm"
      danger
      onConfirm={async () => {
        if (await deleteAll()) onDeleted();
        onClose();
      }}
      onClose={onClose}
    >
      <Text tone="muted">
        Backups that you saved elsewhere stay. The model file stays too, if you added one: it holds
        none of your text.
      </Text>
      {Platform.OS === 'web' && (
        <Text tone="muted">
          A browser may keep deleted text in its own files on this device. To be sure, also clear
          this site&apos;s data in its settings, which removes the model file as well.
        </Text>
      )}
    </ConfirmSheet>
  );
}
