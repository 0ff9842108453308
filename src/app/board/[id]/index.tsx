import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConclusionCard } from '@/features/conclusions/ConclusionCard';
import { WithBoard } from '@/features/launch/WithBoard';
import { MatrixScreen } from '@/features/matrix/MatrixScreen';

export default function MatrixRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithBoard id={id}>
      {(board) => (
        <MatrixScreen key={id} board={board} conclusion={<ConclusionCard board={board} />} />
      )}
    </WithBoard>
  );
}
