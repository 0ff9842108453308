import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConclusionCard } from '@/features/conclusions/ConclusionCard';
import { WithBoard } from '@/features/launch/WithBoard';
import { BoardLesson } from '@/features/library/Lesson';
import { MatrixScreen } from '@/features/matrix/MatrixScreen';

export default function MatrixRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithBoard id={id}>
      <MatrixScreen
        key={id}
        boardId={id}
        record={(board) => <ConclusionCard board={board} />}
        lesson={<BoardLesson boardId={id} />}
      />
    </WithBoard>
  );
}
