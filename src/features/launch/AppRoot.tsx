import type { ReactNode } from 'react';

import { UiProvider } from '@/components/UiProvider';

import { LaunchScreen } from './LaunchScreen';
import { useJournalUpkeep } from './useJournalUpkeep';
import { useLaunch } from './useLaunch';

interface Props {
  children: ReactNode;
}

function OpenJournal({ children }: Props): ReactNode {
  useJournalUpkeep();
  return children;
}

/** Mounts its children once the journal is open, and says why when it can't be. */
export function AppRoot({ children }: Props): ReactNode {
  const launch = useLaunch();
  return (
    <UiProvider ready={launch.stage !== 'opening'}>
      {launch.stage === 'open' ? (
        <OpenJournal>{children}</OpenJournal>
      ) : (
        <LaunchScreen launch={launch} />
      )}
    </UiProvider>
  );
}
