import type { ReactNode } from 'react';

import { QuietNote } from '@/components/QuietNote';
import { dismissNotice, useSetting } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';
import { useToday } from '@/utils/useToday';

import { isExportDue } from './exportDue';
import { startExport } from './startExport';

const NOTICE = 'export';

export const EVICTION_NOTE = "This browser won't promise to keep your journal if space runs low.";

/** Offers an export when one is due, and once in a browser that may evict the journal. */
export function ExportNudge(): ReactNode {
  const summaries = useJournalState((state) => state.summaries);
  const evictable = useJournalState((state) => state.evictable);
  const exportedAt = useSetting('lastExportAt');
  const dismissedAt = useSetting('dismissed')[NOTICE];
  const today = useToday();

  const neverWarned = evictable && summaries.length > 0 && !exportedAt && !dismissedAt;
  if (!neverWarned && !isExportDue(summaries, { exportedAt, dismissedAt }, today)) return null;
  return (
    <QuietNote
      testID="export-nudge"
      message={evictable ? EVICTION_NOTE : 'Your latest changes exist only on this device.'}
      action={{ label: 'Export a backup', onPress: startExport }}
      onDismiss={() => dismissNotice(NOTICE)}
    />
  );
}
