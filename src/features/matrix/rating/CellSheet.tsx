import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { clearCell, rateCell, type Cell } from '@/features/domain/cells';
import type { RatingValue } from '@/features/domain/ratings';
import { editAtOnce } from '@/features/store/edits';
import { describeRating } from '@/features/vocabulary/describeRating';
import { useWords } from '@/features/vocabulary/useWords';

import { Fact } from '../details/Fact';
import type { BoardSheetProps } from '../sheets';
import { cellFacts } from './cellFacts';
import { RatingPrompt } from './RatingPrompt';
import { RatingSheet } from './RatingSheet';

/** One cell: a tap rates it and closes the sheet. On a concluded board it can only be read. */
export function CellSheet({ board, cell, onClose }: BoardSheetProps & { cell: Cell }): ReactNode {
  const words = useWords();
  const { hypothesis, evidence, column, rating, note } = cellFacts(board, cell);
  const place = `${words.Evidence} ${column + 1} of ${board.evidence.length}`;
  const prompt = <RatingPrompt {...{ hypothesis, evidence, rating }} />;

  if (board.conclusion) {
    return (
      <Sheet title={place} onClose={onClose}>
        {prompt}
        <Fact label="Rating" text={describeRating(rating)} />
        <Fact label="Note" text={note} />
      </Sheet>
    );
  }

  const rate = async (value: RatingValue, newNote?: string): Promise<boolean> => {
    onClose();
    const same = value === rating?.value && !rating.suggested && newNote === undefined;
    return same || editAtOnce(board.id, (latest) => rateCell(latest, cell, value, newNote));
  };
  const clear = (): void => {
    onClose();
    void editAtOnce(board.id, (latest) => clearCell(latest, cell));
  };

  return (
    <RatingSheet
      board={board}
      cell={cell}
      header={
        <Text variant="small" tone="muted">
          {`${place} · ${describeRating(rating)}`}
        </Text>
      }
      prompt={prompt}
      action={rating && <Button testID="rate-clear" label="Clear" onPress={clear} />}
      onRate={rate}
      onClose={onClose}
    />
  );
}
