import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CheckInScreen } from '@/features/conclusions/CheckInScreen';
import { WithBoard } from '@/features/launch/WithBoard';

export default function CheckInRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithBoard id={id}>{(board) => <CheckInScreen key={id} board={board} />}</WithBoard>;
}
