import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';

import { announce } from '@/components/platform/announce';
import type { Board } from '@/features/domain/schema';
import { editAtOnce } from '@/features/store/edits';
import { useDraft } from '@/features/store/useDraft';
import { newId } from '@/utils/ids';
import { useLatest } from '@/utils/useLatest';

import { entryProblem, type EntryKind } from './entryKinds';
import { splitList } from './splitList';

const textSchema = z.string();

interface Entry {
  text: string;
  titles: string[];
  error: string | undefined;
  /** What has been added since the sheet opened. */
  added: { id: string; title: string }[];
  type: (text: string) => void;
  add: () => void;
  discard: () => void;
}

/** The field empties at once, so that typing never waits for storage. A failed write refills it. */
export function useEntry(kind: EntryKind, board: Board): Entry {
  const draft = useDraft(`add-${kind.on}:${board.id}`, textSchema, '');
  const [countAtStart] = useState(kind.itemsOf(board).length);
  const [tried, setTried] = useState(false);
  // The second half of a double tap arrives before the emptied field has rendered.
  const taken = useRef(false);
  useEffect(() => {
    taken.current = false;
  }, [draft.value]);

  const titles = splitList(draft.value);
  const added = kind.itemsOf(board).slice(countAtStart);
  const problem = entryProblem(kind, board, titles);
  const putBack = useLatest((text: string) => draft.set(`${text}\n${draft.value}`.trim()));

  const add = (): void => {
    if (taken.current || (titles.length === 0 && added.length > 0)) return;
    setTried(problem !== undefined);
    if (problem) return;
    taken.current = true;
    const text = draft.value;
    draft.set('');
    const items = titles.map((title) => ({ title }));
    void editAtOnce(board.id, (latest) => kind.add(latest, items, newId)).then((saved) =>
      saved ? announce('Added') : putBack(text),
    );
  };

  const urgent = tried || titles.length > 1 || kind.roomProblem(board, 1) !== undefined;
  return {
    text: draft.value,
    titles,
    error: urgent ? problem : undefined,
    added,
    type: draft.set,
    add,
    discard: draft.discard,
  };
}
