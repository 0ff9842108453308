import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useInFront } from '../device/inFront';
import { lookForModel } from '../model/modelFile';
import { createDraftingStore, type Drafting } from './draftingStore';
import { openSession } from './session';

/** The screen's model. It leaves memory whenever it may not run, as behind another screen or app. */
export function useDrafting(usable: boolean, loadAhead: boolean): Drafting & { mayRun: boolean } {
  const [store] = useState(() => createDraftingStore(openSession));
  const drafting = useStore(store);
  const { load, unload, failure } = drafting;
  const focused = useIsFocused();
  const inFront = useInFront();
  const mayRun = usable && focused && inFront;

  useEffect(() => (mayRun ? unload : undefined), [mayRun, unload]);
  useEffect(() => {
    if (mayRun && loadAhead) load();
  }, [mayRun, loadAhead, load]);
  useEffect(() => {
    // Its file may have gone.
    if (failure === 'loading') void lookForModel();
  }, [failure]);

  return { ...drafting, mayRun };
}
