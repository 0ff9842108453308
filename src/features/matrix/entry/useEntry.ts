import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';

import { announce } from '@/components/platform/announce';
import type { Board } from '@/features/domain/schema';
import { useForm, type Form } from '@/features/forms/useForm';
import { editAtOnce } from '@/features/store/edits';
import { newId } from '@/utils/ids';

import { addTable, swapped, tableProblem } from './addTable';
import { entryProblem, type EntryKind } from './entryKinds';
import { readTable, type Table } from './readTable';
import { splitList } from './splitList';

const schema = z.object({ text: z.string(), isSwapped: z.boolean() });
const BLANK = { text: '', isSwapped: false };

interface Entry {
  form: Form<z.infer<typeof schema>>;
  /** Empty when the text is a table. */
  titles: string[];
  table: { pasted: Table; isSwapped: boolean } | undefined;
  error: string | undefined;
  /** What has been added since the sheet opened. */
  added: { id: string; title: string }[];
  add: () => void;
  swap: () => void;
}

/**
 * The field empties at once, so that typing never waits for storage, and a table closes the sheet.
 * A failed write brings both back.
 */
export function useEntry(kind: EntryKind, board: Board, show: (shown: boolean) => void): Entry {
  const form = useForm({
    name: `add-${kind.on}`,
    owner: { board: board.id },
    schema,
    saved: BLANK,
    // Titles only: a table's problem shows as soon as it is pasted.
    hasProblem: (values) => entryProblem(kind, board, splitList(values.text)),
  });
  const { text, isSwapped } = form.values;
  const [countAtStart] = useState(kind.itemsOf(board).length);
  // The second half of a double tap arrives before the emptied field has rendered.
  const taken = useRef(false);
  useEffect(() => {
    taken.current = false;
  }, [text]);

  const pasted = readTable(text);
  const table = pasted && isSwapped ? swapped(pasted) : pasted;
  const titles = table ? [] : splitList(text);
  const added = kind.itemsOf(board).slice(countAtStart);
  const problem = table ? tableProblem(board, table) : entryProblem(kind, board, titles);

  const add = async (): Promise<void> => {
    if (taken.current || (!text.trim() && added.length > 0)) return;
    if (table ? problem : !form.check()) return;
    taken.current = true;
    form.discard();
    if (table) show(false);
    const items = titles.map((title) => ({ title }));
    const saved = await editAtOnce(board.id, (latest) =>
      table ? addTable(latest, table, newId) : kind.add(latest, items, newId),
    );
    if (saved) return announce('Added');
    form.change((since) => ({ text: since.text ? `${text}\n${since.text}` : text, isSwapped }));
    if (table) show(true);
  };

  const urgent = form.tried || table || titles.length > 1 || kind.roomProblem(board, 1);
  return {
    form,
    titles,
    table: pasted && { pasted, isSwapped },
    error: urgent ? problem : undefined,
    added,
    add: () => void add(),
    swap: () => form.change({ isSwapped: !isSwapped }),
  };
}
