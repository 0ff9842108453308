import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { isDue } from '@/features/domain/checkInDates';
import { useToday } from '@/utils/useToday';

import type { ConcludedProps } from './CallRecord';
import { showBoard, showCheckIn } from './navigation';
import { ReopenSheet } from './ReopenSheet';

interface CallActionsProps extends ConcludedProps {
  /** They sit on the board's own screen, which stays mounted beneath its record. */
  onBoard?: boolean;
}

/** What can still be done with a conclusion, as buttons for an `ActionRow`. */
export function CallActions({ board, conclusion, onBoard }: CallActionsProps): ReactNode {
  const due = isDue(conclusion, useToday());
  const [reopening, setReopening] = useState(false);
  const close = (): void => setReopening(false);
  const checkIn = (): void => {
    close();
    showCheckIn(board);
  };

  if (conclusion.outcome)
    return <Button compact={onBoard} label="Edit outcome" onPress={checkIn} />;
  return (
    <>
      <Button
        compact={onBoard}
        label="Reopen"
        onPress={() => setReopening(true)}
        testID={onBoard ? 'reopen' : undefined}
      />
      <Button
        compact={onBoard}
        label="Check in"
        variant={due || !onBoard ? 'primary' : 'secondary'}
        onPress={checkIn}
      />
      {reopening && (
        <ReopenSheet
          {...{ board, conclusion, due }}
          onCheckIn={checkIn}
          onReopened={onBoard ? close : () => showBoard(board.id)}
          onClose={close}
        />
      )}
    </>
  );
}
