import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import type { PressHandler } from '@/components/useSinglePress';
import { updateSettings, useSetting } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';
import { listOf, quoted } from '@/utils/text';

function openSettings(): void {
  router.navigate('/settings');
}

/** Says that an import was cut short, until its file has been imported whole. */
export function UnfinishedImport({ onImport }: { onImport?: PressHandler }): ReactNode {
  const files = useSetting('unfinishedImports');
  const erased = useJournalState((state) => state.erased);
  if (erased || !files?.length) return null;
  const names = listOf(files.map(({ name }) => quoted(name)));
  return (
    <Notice
      testID="import-unfinished"
      tone="warning"
      title="An import has not finished"
      message={`Boards may be missing, and your calibration may be wrong without them. To finish, import ${names} again.`}
      action={{ label: 'Import again', onPress: onImport ?? openSettings }}
      onDismiss={() => updateSettings({ unfinishedImports: [] })}
    />
  );
}
