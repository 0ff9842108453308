import { createStore, type StoreApi } from 'zustand/vanilla';

import { unlessAborted } from '@/utils/abort';

import type { Engine, Loading } from '../engines/engine';
import type { DraftBoard, DraftProgress } from '../pipeline/types';
import { openSession, type Session } from './session';

export interface Drafting {
  /** From 0 to 1 while the model loads. */
  loaded?: number;
  /** Set from the tap until the draft ends. */
  progress?: DraftProgress;
  /** What the last attempt failed at, until the next begins. */
  failure?: 'loading' | 'drafting';
  /** Starts loading the model, unless that has begun. */
  load: () => void;
  /** Stops everything and frees the model's memory. */
  unload: () => void;
  /** Resolves to nothing after a failure or Cancel. */
  draft: (text: string) => Promise<DraftBoard | undefined>;
  cancel: () => void;
}

export function createDraftingStore(
  loadEngine: (loading: Loading) => Promise<Engine>,
): StoreApi<Drafting> {
  let session: Session | undefined;
  let checked = Promise.resolve();
  let attempt: AbortController | undefined;

  return createStore<Drafting>((set, get) => {
    function close(): void {
      session?.close();
      session = undefined;
      set({ loaded: undefined });
    }

    function open(): Session {
      if (session) return session;
      const opened = openSession(loadEngine, (loaded) => set({ loaded }));
      session = opened;
      set({ loaded: 0 });
      opened.drafter.then(
        () => session === opened && set({ loaded: undefined }),
        () => session === opened && close(),
      );
      return opened;
    }

    /** Loading can take minutes, so an engine that only gave a poor or slow reply is kept. */
    async function closeIfBroken(): Promise<void> {
      const suspect = session;
      if (suspect && !(await suspect.isSound()) && session === suspect) close();
    }

    function stopAttempt(): void {
      attempt?.abort();
      set({ progress: undefined });
    }

    async function draft(text: string): Promise<DraftBoard | undefined> {
      stopAttempt();
      attempt = new AbortController();
      const { signal } = attempt;
      let failure: Drafting['failure'] = 'loading';
      set({ failure: undefined, progress: { stage: 'reading', fraction: 0, hypotheses: [] } });
      try {
        await unlessAborted(checked, signal);
        const drafter = await unlessAborted(open().drafter, signal);
        failure = 'drafting';
        const board = await drafter.draft(text, signal, (progress) => set({ progress }));
        set({ progress: undefined });
        return board;
      } catch {
        if (signal.aborted) return undefined;
        checked = closeIfBroken();
        set({ failure, progress: undefined });
        return undefined;
      }
    }

    return {
      load: () => void open(),
      unload() {
        stopAttempt();
        close();
      },
      draft,
      cancel() {
        stopAttempt();
        if (get().loaded !== undefined) close();
      },
    };
  });
}
