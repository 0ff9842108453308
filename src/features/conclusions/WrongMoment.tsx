import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useWords } from '@/features/vocabulary/useWords';
import { say } from '@/features/vocabulary/words';

import { showBoard } from './navigation';

interface WrongMomentProps {
  screen: string;
  boardId: string;
  title: string;
  /** Goes through the vocabulary. */
  message: string;
}

/** Stands in for a screen that a link or an old reminder opened while it doesn't apply. */
export function WrongMoment({ screen, boardId, title, message }: WrongMomentProps): ReactNode {
  const words = useWords();
  const open = (): void => showBoard(boardId);
  return (
    <Screen title={screen} onBack={open}>
      <EmptyState icon={Signpost} title={title} message={say(words, message)}>
        <Button label={`Open the ${words.matrix}`} variant="primary" onPress={open} />
      </EmptyState>
    </Screen>
  );
}
