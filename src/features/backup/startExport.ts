import { create } from 'zustand';

import { showToast } from '@/components/toast';
import { plural } from '@/utils/text';

import { exportJournal, exportTroubles, type ExportResult } from './exportJournal';
import { deviceFiles } from './files/deviceFiles';

/** From 0 to 1 while an export runs, wherever it was started. */
export const useExportProgress = create<{ progress?: number }>(() => ({}));

function showProgress(progress: number | undefined): void {
  useExportProgress.setState({ progress });
}

function reportFailure(): void {
  showToast("Couldn't export. The device may be out of space. Your journal is unchanged.", 'error');
}

// Never "saved": a share sheet that was cancelled looks the same as one that was used.
function reportResult({ files, leftOut }: ExportResult): void {
  if (leftOut > 0) {
    showToast(`The export leaves out ${plural(leftOut, 'record')} that can't be read.`, 'error');
  } else if (files > 1) {
    showToast(`The export is in ${files} files. Keep them all somewhere safe.`);
  } else {
    showToast('Export started. Keep the file somewhere safe.');
  }
}

export async function startExport(): Promise<void> {
  if (useExportProgress.getState().progress !== undefined) return;
  showProgress(0);
  await exportJournal(deviceFiles, showProgress).then(reportResult, reportFailure);
  showProgress(undefined);
}

export function startRawExport(): Promise<void> {
  return exportTroubles(deviceFiles).catch(reportFailure);
}
