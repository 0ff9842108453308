import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordScreen } from '@/features/conclusions/RecordScreen';
import { WithBoard } from '@/features/launch/WithBoard';

export default function RecordRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithBoard id={id}>{(board) => <RecordScreen key={id} board={board} />}</WithBoard>;
}
