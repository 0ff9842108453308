import type { ReactNode } from 'react';

import { QuietNote } from '@/components/QuietNote';
import { dismissNotice } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';
import { useToday } from '@/utils/useToday';

import { hasConclusion, isExportDue, OFFERS } from './exportDue';
import { ExportKept } from './ExportKept';
import { startExport } from './startExport';

export const EVICTION_NOTE = "This browser won't promise to keep your journal if space runs low.";

/** Offers an export when one is due, and once in a browser that may evict the journal. */
export function ExportNudge(): ReactNode {
  const summaries = useJournalState((state) => state.summaries);
  const templates = useJournalState((state) => state.templates);
  const evictable = useJournalState((state) => state.evictable);
  const erased = useJournalState((state) => state.erased);
  const settings = useJournalState((state) => state.settings);
  const today = useToday();
  if (erased) return null;
  if (settings.unconfirmedExport) return <ExportKept record={settings.unconfirmedExport} />;

  const warned = settings.keptExport ?? settings.dismissed[OFFERS.regular];
  const mustWarn = evictable && summaries.length > 0 && !warned;
  if (!mustWarn && !isExportDue({ summaries, templates }, settings, today)) return null;
  const offers = hasConclusion(summaries) ? Object.values(OFFERS) : [OFFERS.regular];
  return (
    <QuietNote
      testID="export-nudge"
      message={evictable ? EVICTION_NOTE : 'Your latest changes may exist only on this device.'}
      action={{ label: 'Export a backup', onPress: startExport }}
      onDismiss={() => Promise.all(offers.map(dismissNotice))}
    />
  );
}
