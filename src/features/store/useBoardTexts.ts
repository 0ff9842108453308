import { useEffect, useState } from 'react';

import { Refusal } from '@/features/domain/refusal';
import type { TextsById } from '@/features/domain/search';
import { isSameData } from '@/utils/sameData';

import { reportFailure } from './failures';
import { journal } from './journal';
import { useJournalState } from './state';

const INCOMPLETE = "Couldn't read the text of every board, so some may be missing here.";

/**
 * The last texts read for `ids`, and whether they are current. No list of ids, no reading. Any
 * that can't be read are reported once the texts are `inUse`.
 */
export function useTextsOf(
  ids: string[] | undefined,
  inUse: boolean = true,
): { texts?: TextsById; current: boolean } {
  const summaries = useJournalState((state) => state.summaries);
  const [read, setRead] = useState<{ texts: TextsById; ids: string[]; summaries: unknown }>();
  useEffect(() => {
    if (!ids) return;
    let wanted = true;
    void journal()
      .boards.texts(ids)
      .then((texts) => wanted && setRead({ texts, ids, summaries }));
    return () => {
      wanted = false;
    };
  }, [ids, summaries]);

  const current = read?.ids === ids && read?.summaries === summaries;
  useEffect(() => {
    if (!inUse || !current) return;
    const lost = read?.ids.some((id) => !read.texts.has(id) && journal().boards.has(id));
    if (lost) reportFailure(new Refusal(INCOMPLETE));
  }, [inUse, current, read]);
  return { texts: read?.texts, current };
}

/** The pre-mortems and outcome notes of a few boards, once read. It follows their edits. */
export function useBoardTexts(ids: string[]): TextsById | undefined {
  const [stable, setStable] = useState(ids);
  if (!isSameData(stable, ids)) setStable(ids);
  return useTextsOf(stable).texts;
}
