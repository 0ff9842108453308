import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Board } from '@/features/domain/schema';

import { CheckInForm } from './CheckInForm';
import { CheckInResult } from './CheckInResult';
import { backOrBoard } from './navigation';
import { useAndroidBack } from './useAndroidBack';
import { WrongMoment } from './WrongMoment';

/** Key it by the board's id. With `?correct=1`, a resolved board opens on its form. */
export function CheckInScreen({ board }: { board: Board }): ReactNode {
  const { correct } = useLocalSearchParams<{ correct?: string }>();
  const { conclusion } = board;
  // The outcome when the form was last opened, which is what the score has moved from.
  const [before, setBefore] = useState(conclusion?.outcome);
  const [overResult, setOverResult] = useState(false);
  const showResult = (): void => {
    setOverResult(false);
    if (correct) router.setParams({ correct: undefined });
  };
  useAndroidBack(overResult ? showResult : undefined);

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
  const { outcome } = conclusion;
  if (outcome && !correct && !overResult) {
    const edit = (): void => {
      setBefore(outcome);
      setOverResult(true);
    };
    return <CheckInResult {...{ board, conclusion, outcome, before }} onEdit={edit} />;
  }
  const leave = overResult ? showResult : correct ? () => backOrBoard(board.id) : undefined;
  return <CheckInForm board={board} conclusion={conclusion} onSaved={showResult} onLeave={leave} />;
}
