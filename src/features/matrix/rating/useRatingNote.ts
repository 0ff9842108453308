import { z } from 'zod';

import type { Cell } from '@/features/domain/cells';
import { TEXT_RULES } from '@/features/domain/limits';
import { useForm, type Form } from '@/features/forms/useForm';
import { journal } from '@/features/store/journal';
import type { FormAddress } from '@/features/store/repository/unsavedForm';

const noteSchema = z.object({ text: z.string() });

function addressOf(boardId: string, cell: Cell | undefined): FormAddress {
  const parts = cell ? [cell.hypothesisId, cell.evidenceId] : [];
  return { name: 'rating-note', owner: { board: boardId, parts } };
}

/** The note being typed for a cell. Until it is saved it waits with that cell, even after Skip. */
export function useRatingNote(
  boardId: string,
  cell: Cell | undefined,
  saved: string = '',
): Form<z.infer<typeof noteSchema>> {
  return useForm({
    ...addressOf(boardId, cell),
    schema: noteSchema,
    saved: { text: saved },
    rules: { text: TEXT_RULES.note },
  });
}

export function hasUnsavedNote(boardId: string, cell: Cell): boolean {
  return 'text' in journal().unsaved.read(addressOf(boardId, cell));
}

/** For a cell whose field is no longer on screen. Without `typed`, nothing is kept. */
export function keepUnsavedNote(boardId: string, cell: Cell, typed?: string): void {
  void journal().unsaved.keep(
    addressOf(boardId, cell),
    typed === undefined ? {} : { text: { typed } },
  );
}
