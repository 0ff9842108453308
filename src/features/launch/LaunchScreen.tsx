import AppWindow from 'lucide-react-native/icons/app-window';
import ListRestart from 'lucide-react-native/icons/list-restart';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';

import type { Launch } from './useLaunch';

function Explanation({ launch }: { launch: Launch }): ReactNode {
  switch (launch.stage) {
    case 'indexing':
      return (
        <EmptyState
          icon={ListRestart}
          title="Updating your list of boards"
          message="This can take a moment in a large journal. No board is changed."
        >
          <ProgressBar label="Boards listed" value={launch.fraction} />
        </EmptyState>
      );
    case 'inUse':
      return (
        <EmptyState
          icon={AppWindow}
          title="Open in another tab"
          message="Only one tab can use the journal at a time, so that neither saves over the other."
        >
          <Button label="Use it here" variant="primary" onPress={launch.takeOver} />
        </EmptyState>
      );
    case 'unsupported':
      return (
        <EmptyState icon={TriangleAlert} title="The app can't run here" message={launch.reason} />
      );
    case 'failed':
      return (
        <EmptyState
          icon={TriangleAlert}
          title="Couldn't open your journal"
          message="Nothing has been deleted. Check that the device has free space and lets this app store data."
        >
          <Button label="Try again" variant="primary" onPress={launch.retry} />
        </EmptyState>
      );
    default:
      return null;
  }
}

export function LaunchScreen({ launch }: { launch: Launch }): ReactNode {
  return (
    <Screen title="Decision Log" tab>
      <Explanation launch={launch} />
    </Screen>
  );
}
