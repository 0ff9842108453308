import Grid from 'lucide-react-native/icons/grid-3x3';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useWords } from '@/features/vocabulary/useWords';

import { showBoard } from './navigation';

export function BoardLink({ boardId }: { boardId: string }): ReactNode {
  const words = useWords();
  return (
    <Button
      variant="quiet"
      compact
      icon={Grid}
      label={words.Matrix}
      accessibilityLabel={`Open the ${words.matrix}`}
      onPress={() => showBoard(boardId)}
    />
  );
}
