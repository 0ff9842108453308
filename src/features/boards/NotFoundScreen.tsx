import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { goHome } from '@/components/goBack';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={Compass}
        title="There is nothing at this address"
        message="Your boards are where you left them."
      >
        <Button label="Go to your boards" variant="primary" onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
