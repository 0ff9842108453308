import { useEffect, useState } from 'react';

import { Refusal } from '@/features/domain/refusal';
import type { TextsById } from '@/features/domain/search';
import { isSameData } from '@/utils/sameData';

import { reportFailure } from './failures';
import { journal } from './journal';
import { useJournalState } from './state';

const INCOMPLETE = "Couldn't read the text of every board, so some may be missing here.";

async function readTexts(ids: string[]): Promise<TextsById> {
  const { boards } = journal();
  const texts = await boards.texts(ids);
  if (ids.some((id) => boards.has(id) && !texts.has(id))) reportFailure(new Refusal(INCOMPLETE));
  return texts;
}

/** The last texts read for `ids`, and whether they are current. No list of ids, no reading. */
export function useTextsOf(ids: string[] | undefined): { texts?: TextsById; current: boolean } {
  const summaries = useJournalState((state) => state.summaries);
  const [read, setRead] = useState<{ texts: TextsById; ids: string[]; summaries: unknown }>();
  useEffect(() => {
    if (!ids) return;
    let wanted = true;
    void readTexts(ids).then((texts) => wanted && setRead({ texts, ids, summaries }));
    return () => {
      wanted = false;
    };
  }, [ids, summaries]);
  return { texts: read?.texts, current: read?.ids === ids && read?.summaries === summaries };
}

/** The pre-mortems and outcome notes of a few boards, once read. It follows their edits. */
export function useBoardTexts(ids: string[]): TextsById | undefined {
  const [stable, setStable] = useState(ids);
  if (!isSameData(stable, ids)) setStable(ids);
  return useTextsOf(stable).texts;
}
