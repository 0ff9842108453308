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
import type { Settings } from '@/features/store/repository/settingsSchema';
import { useJournalState } from '@/features/store/state';
import { dayOf, formatDay, type Day } from '@/utils/days';
import { percent } from '@/utils/text';
import { useToday } from '@/utils/useToday';

import { DeleteAllSheet } from './DeleteAllSheet';
import { ExportKept } from './ExportKept';
import { EVICTION_NOTE } from './ExportNudge';
import { ImportSheet } from './ImportSheet';
import { MissingBoards } from './MissingBoards';
import { startExport, useExportProgress } from './startExport';
import { UnreadableRecords } from './StoreTrouble';
import { useImport, type ImportResult } from './useImport';

const RESULTS = {
  done: { testID: 'import-done', title: 'Import finished', icon: CircleCheck },
  error: { testID: 'import-error', title: "Couldn't import", tone: 'warning' },
} as const satisfies Record<ImportResult['stage'], unknown>;

function lastExport({ lastExportAt, keptExport }: Settings, today: Day): string {
  if (!lastExportAt) return 'Never exported';
  const day = dayOf(new Date(lastExportAt));
  const when = day > today ? `when the clock read ${formatDay(day)}` : formatDay(day);
  return `Last started ${when}${keptExport?.at === lastExportAt ? '' : ', not confirmed as kept'}`;
}

/** The part of Settings that exports, imports and deletes the journal. */
export function DataSection(): ReactNode {
  const settings = useJournalState((state) => state.settings);
  const erased = useJournalState((state) => state.erased);
  const today = useToday();
  const evictable = useJournalState((state) => state.evictable);
  const { progress } = useExportProgress();
  const { state, start, confirm, close } = useImport();
  const [deleting, setDeleting] = useState(false);
  const exporting = progress === undefined ? undefined : `Exporting… ${percent(progress * 100)}`;
  const unavailable = erased
    ? 'Reload the page first'
    : exporting && 'Wait for the export to finish';

  return (
    <>
      {/* Above the rows that they are about, since what follows those may be off the screen. */}
      {(erased || !state) && <MissingBoards onImport={start} />}
      <Section title="Your data">
        {state && 'message' in state && !erased && (
          <View role="alert" style={styles.notice}>
            <Notice {...RESULTS[state.stage]} message={state.message} onDismiss={close} />
          </View>
        )}
        <ListRow
          testID="export-backup"
          icon={Upload}
          trailing={null}
          label="Export a backup"
          detail={exporting ?? lastExport(settings, today)}
          onPress={startExport}
        />
        {/* Not above the row, where a double tap on Export would answer it. */}
        {settings.unconfirmedExport && !erased && (
          <View style={styles.notice}>
            <ExportKept record={settings.unconfirmedExport} />
          </View>
        )}
        <ListRow
          testID="import-backup"
          icon={Download}
          trailing={null}
          label="Import a backup"
          detail="See what would change first"
          disabledReason={unavailable}
          onPress={start}
        />
        <ListRow
          testID="delete-all"
          icon={Trash}
          trailing={null}
          label="Delete all data"
          danger
          disabledReason={unavailable}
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

const styles = StyleSheet.create({ notice: { paddingVertical: space.md } });
