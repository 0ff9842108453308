import { useEffect, useState } from 'react';

import { openJournal } from '@/features/store/journal';
import { openDeviceStorage } from '@/features/store/storage/device';
import { UnsupportedHost } from '@/features/store/storage/keyValue';

export type Launch =
  | { stage: 'opening' }
  | { stage: 'indexing'; fraction: number }
  | { stage: 'open' }
  | { stage: 'inUse'; takeOver: () => void }
  | { stage: 'unsupported'; reason: string }
  | { stage: 'failed'; retry: () => Promise<void> };

async function launch(report: (launch: Launch) => void): Promise<void> {
  try {
    const storage = await openDeviceStorage((takeOver) => report({ stage: 'inUse', takeOver }));
    await openJournal(storage, (fraction) => {
      // A few boards are done in one step, and need no screen.
      if (fraction < 1) report({ stage: 'indexing', fraction });
    });
    report({ stage: 'open' });
  } catch (error) {
    if (error instanceof UnsupportedHost) report({ stage: 'unsupported', reason: error.message });
    else report({ stage: 'failed', retry: () => launch(report) });
  }
}

export function useLaunch(): Launch {
  const [state, setState] = useState<Launch>({ stage: 'opening' });
  useEffect(() => void launch(setState), []);
  return state;
}
