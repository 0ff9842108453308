import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { useSetting } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';
import { formatDayOf } from '@/utils/days';
import { percent } from '@/utils/text';

import { DeleteAllSheet } from './DeleteAllSheet';
import { EVICTION_NOTE } from './ExportNudge';
import { ImportSheet } from './ImportSheet';
import { startExport, useExportProgress } from './startExport';
import { UnreadableRecords } from './StoreTrouble';
import { useImport, type ImportResult } from './useImport';

const RESULTS = {
  done: { testID: 'import-done', title: 'Import finished', icon: CircleCheck },
  error: { testID: 'import-error', title: "Couldn't import", tone: 'warning' },
} as const satisfies Record<ImportResult['stage'], unknown>;

function exportDetail(progress: number | undefined, lastExportAt: string | undefined): string {
  if (progress !== undefined) return `Exporting… ${percent(progress * 100)}`;
  if (!lastExportAt) return 'Never exported';
  return `Last started ${formatDayOf(lastExportAt)}`;
}

/** The part of Settings that exports, imports and deletes the journal. */
export function DataSection(): ReactNode {
  const lastExportAt = useSetting('lastExportAt');
  const evictable = useJournalState((state) => state.evictable);
  const { progress } = useExportProgress();
  const { state, start, confirm, close } = useImport();
  const [deleting, setDeleting] = useState(false);
  const busy = progress === undefined ? undefined : 'Wait for the export to finish';

  return (
    <>
      <Section title="Your data">
        {/* Above the button that led to it, since what follows that may be off the screen. */}
        {state && 'message' in state && (
          <View role="alert" style={styles.result}>
            <Notice {...RESULTS[state.stage]} message={state.message} onDismiss={close} />
          </View>
        )}
        <ListRow
          testID="export-backup"
          icon={Upload}
          trailing={null}
          label="Export a backup"
          detail={exportDetail(progress, lastExportAt)}
          onPress={startExport}
        />
        <ListRow
          testID="import-backup"
          icon={Download}
          trailing={null}
          label="Import a backup"
          detail="See what would change first"
          disabledReason={busy}
          onPress={start}
        />
        <ListRow
          testID="delete-all"
          icon={Trash}
          trailing={null}
          label="Delete all data"
          danger
          disabledReason={busy}
          onPress={() => setDeleting(true)}
        />
      </Section>
      <UnreadableRecords />
      <Text variant="small" tone="muted">
        Your journal stays on this device, outside any cloud backup, so an export is your only other
        copy. The file isn&apos;t encrypted. {evictable && EVICTION_NOTE}
      </Text>
      {state && !('message' in state) && (
        <ImportSheet state={state} onConfirm={confirm} onClose={close} />
      )}
      {deleting && <DeleteAllSheet onDeleted={close} onClose={() => setDeleting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ result: { paddingVertical: space.md } });
