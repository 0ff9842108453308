import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { dismissNotice, useSetting } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';
import { plural } from '@/utils/text';

import { startRawExport } from './startExport';

/** Says which records can't be read, and offers them as they are stored. */
export function UnreadableRecords({ onDismiss }: { onDismiss?: () => unknown }): ReactNode {
  const troubles = useJournalState((state) => state.troubles);
  if (troubles.length === 0) return null;
  const newer = troubles.filter(({ fault }) => fault === 'newer').length;
  const damaged = troubles.length - newer;
  const sentences = [
    damaged > 0 && `Set aside untouched: ${plural(damaged, 'damaged record')}.`,
    newer > 0 && `Update the app to open ${plural(newer, 'record')} from a newer version.`,
    'Everything else is fine.',
  ];
  return (
    <Notice
      testID="store-trouble"
      tone="warning"
      title="Some data can't be read"
      message={sentences.filter(Boolean).join(' ')}
      action={{ label: 'Export the raw data', onPress: startRawExport }}
      onDismiss={onDismiss}
    />
  );
}

/** For home: what went wrong with storage. Once dismissed, it returns only for a further record. */
export function StoreTrouble(): ReactNode {
  const notice = useJournalState((state) => `troubles:${state.troubles.length}`);
  const restored = useJournalState((state) => state.restored);
  const dismissed = useSetting('dismissed');
  const [restoreSeen, setRestoreSeen] = useState(false);
  return (
    <>
      {!dismissed[notice] && <UnreadableRecords onDismiss={() => dismissNotice(notice)} />}
      {restored > 0 && !restoreSeen && (
        <Notice
          testID="store-restored"
          title="Restored from the safety copy"
          message={`The device's storage had lost ${plural(restored, 'record')}. Check your latest changes, which the copy may lack.`}
          onDismiss={() => setRestoreSeen(true)}
        />
      )}
    </>
  );
}
