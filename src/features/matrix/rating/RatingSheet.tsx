import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { tapFeedback } from '@/components/platform/tapFeedback';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import type { Cell } from '@/features/domain/cells';
import type { RatingValue } from '@/features/domain/ratings';
import type { Board } from '@/features/domain/schema';
import { RATING_LABELS } from '@/features/vocabulary/labels';
import { useWords } from '@/features/vocabulary/useWords';
import { useLatest } from '@/utils/useLatest';

import { ratingForKey } from '../keys/keyMeanings';
import { useKeys } from '../keys/useKeys';
import { cellFacts } from './cellFacts';
import { RatingScale } from './RatingScale';
import { useRatingNote } from './useRatingNote';

interface RatingSheetProps {
  board: Board;
  cell: Cell;
  header: ReactNode;
  prompt: ReactNode;
  /** The last button: Skip or Clear. */
  action: ReactNode;
  /** `note` is given only when it changed. Resolves to whether the rating was saved. */
  onRate: (value: RatingValue, note?: string) => Promise<boolean>;
  onClose: () => void;
}

export function RatingSheet({
  board,
  cell,
  header,
  prompt,
  action,
  onRate,
  onClose,
}: RatingSheetProps): ReactNode {
  const words = useWords();
  const { rating, note: savedNote } = cellFacts(board, cell);
  const note = useRatingNote(board.id, cell, savedNote);

  // It returns no promise, so the buttons take the next tap without waiting for the write.
  const rate = useLatest((value: RatingValue): void => {
    if (note.problem) return;
    tapFeedback();
    void onRate(value, note.changed ? note.text : undefined).then((saved) => {
      if (saved && note.changed) note.markSaved();
    });
  });
  const showNote = useLatest(note.show);
  const close = useLatest(() => {
    note.discard();
    onClose();
  });
  useKeys((key) => {
    const value = ratingForKey(key);
    if (value) rate(value);
    return value !== undefined;
  });

  const notApplicable = rating?.value === 'na';
  const keptValue = note.shown ? rating?.value : undefined;
  return (
    <Sheet
      testID="rating-sheet"
      title={`Rate this ${words.evidence}`}
      header={header}
      dirty={note.changed}
      onClose={close}
      footer={
        <>
          <Button
            testID="rate-na"
            label={RATING_LABELS.na}
            accessibilityLabel={notApplicable ? `${RATING_LABELS.na}, chosen` : undefined}
            icon={notApplicable ? Check : undefined}
            onPress={() => rate('na')}
          />
          {!note.shown && <Button label="Note" onPress={showNote} />}
          {keptValue && <Button label="Save note" onPress={() => rate(keptValue)} />}
          {action}
        </>
      }
    >
      {prompt}
      {note.shown && (
        <TextField
          label="Note"
          placeholder="Why this rating?"
          hint={rating ? undefined : 'The note is saved with the rating that you choose.'}
          multiline
          autoFocus={note.asked}
          value={note.text}
          onChangeText={note.set}
          error={note.problem}
        />
      )}
      <RatingScale rating={rating} onRate={rate} />
    </Sheet>
  );
}
