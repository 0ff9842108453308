import { useRef, useState } from 'react';

import { announceOnPhone } from '@/components/platform/announce';
import type { OnProgress } from '@/utils/batches';

import { deviceFiles } from './files/deviceFiles';
import { BadBackup } from './format/problems';
import { readBackup } from './format/readBackup';
import { applyImport, planImport, type ImportPlan, type Replacing } from './importPlan';
import { resultMessage } from './importWords';

export type ImportUnderWay =
  { stage: 'checking' | 'writing'; progress: number } | { stage: 'preview'; plan: ImportPlan };

export type ImportResult = { stage: 'done' | 'error'; message: string };

type ImportState = ImportUnderWay | ImportResult | undefined;

const UNREADABLE = "Couldn't read that file. Check that it is on this device.";
const INTERRUPTED =
  'The import stopped part-way, perhaps for lack of space. What was saved is safe. Import the same file again to finish.';

async function checkPickedFile(onProgress: OnProgress): Promise<ImportState> {
  try {
    const file = await deviceFiles.pick();
    if (!file) return undefined;
    onProgress(0);
    const backup = await readBackup(file, (done) => onProgress(done / 2)).finally(file.release);
    return {
      stage: 'preview',
      plan: await planImport(backup, file.name, (done) => onProgress((1 + done) / 2)),
    };
  } catch (error) {
    const cause = error instanceof BadBackup ? error.message : UNREADABLE;
    return { stage: 'error', message: `${cause} Nothing was changed.` };
  }
}

interface Import {
  state: ImportState;
  start: () => void;
  confirm: (plan: ImportPlan, replacing: Replacing) => Promise<void>;
  /** Drops a check, a preview or a result. Writing can't be stopped. */
  close: () => void;
}

export function useImport(): Import {
  const [state, setState] = useState<ImportState>();
  // A check that was closed or superseded runs on, and must then show nothing.
  const latestCheck = useRef(0);

  const show = (next: ImportState): void => {
    if (next && 'message' in next) announceOnPhone(next.message);
    setState(next);
  };

  return {
    state,
    // Not awaited by the button: some browsers never report a cancelled picker.
    start() {
      const check = (latestCheck.current += 1);
      const showIfCurrent = (next: ImportState): void => {
        if (latestCheck.current === check) show(next);
      };
      setState(undefined);
      void checkPickedFile((progress) => showIfCurrent({ stage: 'checking', progress })).then(
        showIfCurrent,
      );
    },
    async confirm(plan, replacing) {
      const onProgress = (progress: number): void => setState({ stage: 'writing', progress });
      onProgress(0);
      const saved = await applyImport(plan, replacing, onProgress);
      show(
        saved
          ? { stage: 'done', message: resultMessage(plan, replacing) }
          : { stage: 'error', message: INTERRUPTED },
      );
    },
    close() {
      if (state?.stage === 'writing') return;
      latestCheck.current += 1;
      setState(undefined);
    },
  };
}
