import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Board } from '@/features/domain/schema';

import { CheckInForm } from './CheckInForm';
import { CheckInResult } from './CheckInResult';
import { WrongMoment } from './WrongMoment';

/** Key it by the board's id. With `?correct=1`, a resolved board opens on its form. */
export function CheckInScreen({ board }: { board: Board }): ReactNode {
  const { correct } = useLocalSearchParams<{ correct?: string }>();
  const { conclusion } = board;
  if (!conclusion) {
    return (
      <WrongMoment
        screen="Check-in"
        boardId={board.id}
        title="Nothing to check in on yet"
        message="This board is still open. Conclude it from the {matrix} to set a check-in date."
      />
    );
  }
  if (conclusion.outcome && !correct) {
    return (
      <CheckInResult
        board={board}
        conclusion={conclusion}
        outcome={conclusion.outcome}
        onCorrect={() => router.setParams({ correct: '1' })}
      />
    );
  }
  const stopCorrecting = (): void => {
    if (correct) router.setParams({ correct: undefined });
  };
  return <CheckInForm board={board} conclusion={conclusion} onFinish={stopCorrecting} />;
}
