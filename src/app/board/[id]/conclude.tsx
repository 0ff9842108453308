import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConcludeScreen } from '@/features/conclusions/ConcludeScreen';
import { WithBoard } from '@/features/launch/WithBoard';
import { offerReminders } from '@/features/reminders/reminders';

export default function ConcludeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithBoard id={id}>
      {(board) => <ConcludeScreen key={id} board={board} onConcluded={offerReminders} />}
    </WithBoard>
  );
}
