import { Fragment, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { size } from '@/components/theme';
import type { Cell } from '@/features/domain/cells';
import type { RatingValue } from '@/features/domain/ratings';
import { FormNotice } from '@/features/forms/FormNotice';
import { RatingSheet, type RatingSheetProps } from '@/features/ratings/RatingSheet';
import { RATING_LABELS } from '@/features/vocabulary/labels';
import { useLatest } from '@/utils/useLatest';

import { ratingForKey } from '../keys/keyMeanings';
import { HAS_KEYBOARD, useKeys } from '../keys/useKeys';
import { keepUnsavedNote, useRatingNote } from './useRatingNote';

/** A note that differs from the saved one. */
export interface TypedNote {
  cell: Cell;
  text: string;
}

/** Resolves to whether it was saved. */
type Save<Args extends unknown[]> = (...args: Args) => Promise<boolean>;

interface NotedSheetProps extends Omit<
  RatingSheetProps,
  'onRate' | 'dirty' | 'children' | 'falsifier'
> {
  boardId: string;
  /** The cell, while its note's field is on show. */
  noteCell: Cell | undefined;
  savedNote: string | undefined;
  falsifier: (rate: (value: RatingValue) => void) => ReactNode;
  onShowNote: () => void;
  onRate: Save<[value: RatingValue, note: TypedNote | undefined, by: 'tap' | 'key']>;
  onSaveNote: Save<[note: TypedNote]>;
}

/** The rating sheet as the matrix has it: with a note, and the number keys. */
export function NotedSheet({
  boardId,
  noteCell,
  savedNote,
  falsifier,
  actions,
  onShowNote,
  onRate,
  onSaveNote,
  onClear,
  onClose,
  ...sheet
}: NotedSheetProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const roomForHint = Math.min(width, height) >= size.column;
  const form = useRatingNote(boardId, noteCell, savedNote);
  const [clearing, setClearing] = useState(false);
  const field = form.field('text');
  const typed = noteCell && form.dirty ? { cell: noteCell, text: field.value } : undefined;

  const forgetTyped = (saved: boolean): void => {
    if (saved && typed) keepUnsavedNote(boardId, typed.cell);
  };
  const rate = useLatest((value: RatingValue, by: 'tap' | 'key' = 'tap'): void => {
    if (!typed || form.check()) void onRate(value, typed, by).then(forgetTyped);
  });
  const saveNote = (): void => {
    if (typed && form.check()) void onSaveNote(typed).then(forgetTyped);
  };
  const clear = (): void => {
    form.discard();
    onClear?.();
  };
  const close = useLatest(() => {
    form.discard();
    onClose();
  });
  useKeys('sheet', (key) => {
    const value = ratingForKey(key);
    if (value) rate(value, 'key');
    return value !== undefined;
  });

  return (
    <>
      <RatingSheet
        {...sheet}
        falsifier={falsifier(rate)}
        dirty={typed !== undefined}
        actions={
          <>
            {!noteCell && <Button label="Note" onPress={onShowNote} />}
            {actions}
          </>
        }
        onRate={rate}
        onClear={onClear && (savedNote || field.value ? () => setClearing(true) : clear)}
        onClose={close}
      >
        {noteCell ? (
          <Fragment key={noteCell.hypothesisId + noteCell.evidenceId}>
            <FormNotice form={form} />
            <TextField
              label="Note"
              placeholder="Why this rating?"
              hint={sheet.rating ? undefined : 'The note is saved with the rating that you choose.'}
              multiline
              autoFocus={field.value === ''}
              {...field}
              onChangeText={(text) => {
                onShowNote();
                field.onChangeText(text);
              }}
            />
            {sheet.rating && (
              <Button label="Save note" compact disabled={!typed} onPress={saveNote} />
            )}
          </Fragment>
        ) : (
          HAS_KEYBOARD &&
          roomForHint && (
            <Text variant="caption" tone="muted">
              {`Keys 1 to 5 rate, here or on a cell, and 6 is ${RATING_LABELS.na}. Arrow keys move.`}
            </Text>
          )
        )}
      </RatingSheet>
      {clearing && (
        <ConfirmSheet
          title="Clear the rating and its note?"
          message="The cell becomes unrated, and the note goes with the rating."
          confirmLabel="Clear both"
          cancelLabel="Keep them"
          danger
          onConfirm={clear}
          onClose={() => setClearing(false)}
        />
      )}
    </>
  );
}
