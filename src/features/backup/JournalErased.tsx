import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useJournalState } from '@/features/store/state';

import { counted } from './importWords';
import { startExport } from './startExport';

/** For when the browser has cleared the site's storage under the open app. */
export function JournalErased(): ReactNode {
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
