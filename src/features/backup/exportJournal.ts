import { bayesModeOf } from '@/features/domain/posteriors';
import { readBoards } from '@/features/store/boards';
import { readRaw } from '@/features/store/journal';
import { updateSettings } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';
import { publishSummaries } from '@/features/store/summaries';
import type { OnProgress } from '@/utils/batches';
import { dayOf } from '@/utils/days';

import { exportRecordOf } from './exportDue';
import type { DeviceFiles } from './files/types';
import { BackupWriter } from './format/BackupWriter';
import { flatten } from './format/flatten';
import { countLeftOut } from './leftOut';

/** Boards are read this many at a time, so that only one file's worth is ever in memory. */
const BOARDS_AT_ONCE = 100;

type Files = Pick<DeviceFiles, 'offer' | 'clearCache'>;

export interface ExportResult {
  files: number;
  /** Records that this version can't read, and that the backup therefore lacks. */
  leftOut: number;
}

export async function exportJournal(files: Files, onProgress?: OnProgress): Promise<ExportResult> {
  const now = new Date();
  await publishSummaries();
  const { summaries, templates, settings } = useJournalState.getState();
  const { plainEnglish, strictBayes } = settings;
  const exportedAt = now.toISOString();
  files.clearCache();
  const writer = new BackupWriter(
    { exportedAt, settings: { plainEnglish, strictBayes } },
    (text, part) =>
      files.offer(`decision-log-${dayOf(now)}${part ? `-part-${part}` : ''}.json`, text),
  );

  for (const template of templates) await writer.add({ templates: [template] });
  // In id order, so that two exports can be compared line by line.
  const ids = summaries.map(({ id }) => id).sort();
  for (let start = 0; start < ids.length; start += BOARDS_AT_ONCE) {
    onProgress?.(start / ids.length);
    const boards = await readBoards(ids.slice(start, start + BOARDS_AT_ONCE));
    for (const board of boards) {
      await writer.add(flatten({ ...board, bayesMode: bayesModeOf(board, strictBayes) }));
    }
  }
  const written = await writer.finish();
  if (!useJournalState.getState().erased) {
    const unconfirmedExport = exportRecordOf({ summaries, templates }, exportedAt);
    await updateSettings({ lastExportAt: exportedAt, unconfirmedExport });
  }
  return { files: written, leftOut: countLeftOut(useJournalState.getState()) };
}

/** Offers each record that can't be read exactly as it is stored, for repair by hand. */
export async function exportTroubles(files: Files): Promise<void> {
  const { troubles } = useJournalState.getState();
  const records = await Promise.all(
    troubles.map(async (trouble) => ({ ...trouble, text: await readRaw(trouble) })),
  );
  const name = `decision-log-unreadable-${dayOf(new Date())}.json`;
  await files.offer(name, JSON.stringify({ records }, null, 2));
}
