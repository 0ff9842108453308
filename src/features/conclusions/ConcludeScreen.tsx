import { useState, type ReactNode } from 'react';

import { statusOf } from '@/features/domain/board';
import { concludeProblem } from '@/features/domain/conclusion';

import { ConcludeFlow, type ConcludeProps } from './ConcludeFlow';
import { WrongMoment } from './WrongMoment';

/** Key it by the board's id. */
export function ConcludeScreen({ board, onConcluded }: ConcludeProps): ReactNode {
  // The flow stays up while the screen slides away after Save.
  const [wasOpen] = useState(!board.conclusion);
  const place = { screen: 'Conclude', boardId: board.id };
  if (board.conclusion && !wasOpen) {
    return (
      <WrongMoment
        {...place}
        title={`This board is already ${statusOf(board)}`}
        message="Its conclusion is shown above the {matrix}."
      />
    );
  }
  const problem = concludeProblem(board);
  if (problem) return <WrongMoment {...place} title="Not ready to conclude" message={problem} />;
  return <ConcludeFlow board={board} onConcluded={onConcluded} />;
}
