import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import type { PressHandler } from '@/components/useSinglePress';
import { updateSettings, useSetting } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';
import { listOf, quoted } from '@/utils/text';

import { counted } from './importWords';
import { startExport } from './startExport';

/** For when the browser has cleared the site's storage under the open app. */
function JournalErased(): ReactNode {
  const inMemory = useJournalState(({ summaries, templates }) =>
    counted(summaries.length, templates.length),
  );
  const rescue = inMemory
    ? `Still in memory: ${inMemory}. Export before you close or reload this page. Then reload, and import that file and your last backup.`
    : 'Reload this page to start again or to import a backup.';
  return (
    <Notice
      testID="journal-erased"
      tone="warning"
      title="Your journal is gone from this browser"
      message={`The site's storage was cleared, and nothing more can be saved. ${rescue}`}
      action={inMemory ? { label: 'Export what is left', onPress: startExport } : undefined}
    />
  );
}

function openSettings(): void {
  router.navigate('/settings');
}

/** Says that the journal is not whole: it was erased, or an import of it was cut short. */
export function MissingBoards({ onImport }: { onImport?: PressHandler }): ReactNode {
  const files = useSetting('unfinishedImports');
  const erased = useJournalState((state) => state.erased);
  if (erased) return <JournalErased />;
  if (!files?.length) return null;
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
