import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { forgetRestored } from '@/features/store/journal';
import { namesUnder } from '@/features/store/repository/keys';
import { originOf, type Trouble } from '@/features/store/repository/records';
import type { Settings } from '@/features/store/repository/settingsSchema';
import { dismissNotice, useSetting } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';
import { plural } from '@/utils/text';

import { isReplaced } from './leftOut';
import { MissingBoards } from './MissingBoards';
import { startRawExport } from './startExport';

/** Says which records can't be read, and offers them as they are stored. */
export function UnreadableRecords({ onDismiss }: { onDismiss?: () => unknown }): ReactNode {
  const troubles = useJournalState((state) => state.troubles);
  const replaced = useJournalState(
    (state) => state.troubles.filter((trouble) => isReplaced(trouble, state)).length,
  );
  if (troubles.length === 0) return null;
  const mended = replaced === troubles.length;
  const newer = troubles.filter(({ fault }) => fault === 'newer').length;
  const damaged = troubles.length - newer - replaced;
  const sentences = [
    damaged > 0 && `Quarantined, and kept as found: ${plural(damaged, 'damaged record')}.`,
    newer > 0 && `Update the app to open ${plural(newer, 'record')} from a newer version.`,
    replaced > 0 && `Replaced, and kept as found: ${plural(replaced, 'damaged record')}.`,
    mended ? 'Exports leave nothing out.' : 'Everything else is fine.',
  ];
  return (
    <Notice
      testID="store-trouble"
      tone={mended ? 'info' : 'warning'}
      title={mended ? 'Damaged data was replaced' : "Some data can't be read"}
      message={sentences.filter(Boolean).join(' ')}
      action={{ label: 'Export the raw data', onPress: startRawExport }}
      onDismiss={onDismiss}
    />
  );
}

const NOTICE = 'troubles:';

/** Whether a notice was dismissed since the latest of these records, and for at least as many. */
function wereSeen(troubles: Trouble[], dismissed: Settings['dismissed']): boolean {
  const latest = Math.max(...troubles.map((trouble) => originOf(trouble)?.movedAt ?? 0));
  return namesUnder(NOTICE, Object.keys(dismissed)).some(
    (count) =>
      Number(count) >= troubles.length && Date.parse(dismissed[NOTICE + count] ?? '') >= latest,
  );
}

/** For home: what went wrong with storage. Once dismissed, it returns only for a further record. */
export function StoreTrouble(): ReactNode {
  const troubles = useJournalState((state) => state.troubles);
  const restored = useJournalState((state) => state.restored);
  const seen = wereSeen(troubles, useSetting('dismissed'));
  return (
    <>
      <MissingBoards />
      {!seen && <UnreadableRecords onDismiss={() => dismissNotice(NOTICE + troubles.length)} />}
      {restored > 0 && (
        <Notice
          testID="store-restored"
          title="Restored from the safety copy"
          message={`The device's storage had lost ${plural(restored, 'record')}.`}
          onDismiss={forgetRestored}
        />
      )}
    </>
  );
}
