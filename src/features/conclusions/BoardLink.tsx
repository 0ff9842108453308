import Grid from 'lucide-react-native/icons/grid-3x3';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useCramped } from '@/components/useCramped';
import { useWords } from '@/features/vocabulary/useWords';

import { showBoard } from './navigation';

export function BoardLink({ boardId }: { boardId: string }): ReactNode {
  const words = useWords();
  const cramped = useCramped();
  const label = `Open the ${words.matrix}`;
  const open = (): void => showBoard(boardId);
  // With large text its word would take a line of the header.
  if (cramped) return <IconButton icon={Grid} tone="accent" label={label} onPress={open} />;
  return (
    <Button
      variant="quiet"
      compact
      icon={Grid}
      label={words.Matrix}
      accessibilityLabel={label}
      onPress={open}
    />
  );
}
