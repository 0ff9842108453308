import { createStore, type StoreApi } from 'zustand/vanilla';

import { unlessAborted } from '@/utils/abort';

import type { Loading } from '../engines/model';
import type { BoardDrafter, DraftBoard, DraftProgress } from '../pipeline/contract';
import type { Session } from './session';

/** Longer than it takes to notice that a screen has changed and hold back a finger. */
const REACTION_MS = 700;

export interface Drafting {
  /** From 0 to 1 while the model loads. */
  loaded?: number;
  /** Set from the tap until the draft ends. */
  progress?: DraftProgress;
  /** What the last attempt failed at, until the next begins. */
  failure?: 'loading' | 'drafting' | 'interrupted';
  /** A tap meant for Cancel may still be on its way to whatever has taken its place. */
  justEnded: boolean;
  /** Starts loading the model, unless that has begun. */
  load: () => void;
  /** Stops everything and frees the model's memory. */
  unload: () => void;
  /** `onDrafted` is not called after a failure or Cancel. */
  draft: (text: string, onDrafted: (board: DraftBoard) => void) => Promise<void>;
  /** Rejects where the model can't be loaded, breaks, or has not passed its trial. */
  suggest: BoardDrafter['suggest'];
  cancel: () => void;
  forgetFailure: () => void;
}

export function createDraftingStore(
  openSession: (loading: Loading) => Promise<Session>,
): StoreApi<Drafting> {
  let held: { session: Promise<Session>; closing: AbortController } | undefined;
  let checked = Promise.resolve();
  let attempt: AbortController | undefined;

  return createStore<Drafting>((set, get) => {
    function close(): void {
      held?.closing.abort();
      held = undefined;
      set({ loaded: undefined });
    }

    function open(): Promise<Session> {
      if (held) return held.session;
      const closing = new AbortController();
      const { signal } = closing;
      set({ loaded: 0 });
      const opening = openSession({ signal, onProgress: (loaded) => set({ loaded }) });
      held = { session: unlessAborted(opening, signal), closing };
      held.session.then(
        () => signal.aborted || set({ loaded: undefined }),
        () => signal.aborted || close(),
      );
      return held.session;
    }

    async function ready(signal: AbortSignal): Promise<Session> {
      await unlessAborted(checked, signal);
      return unlessAborted(open(), signal);
    }

    /** Loading can take minutes, so an engine that only gave a poor or slow reply is kept. */
    async function closeIfBroken(): Promise<void> {
      const suspect = held;
      const session = await suspect?.session.catch(() => undefined);
      if (session && !(await session.drafter.isSound()) && held === suspect) close();
    }

    function stopAttempt(): void {
      attempt?.abort();
      set({ progress: undefined });
    }

    function end(failure?: Drafting['failure']): void {
      set({ failure, progress: undefined, justEnded: true });
      setTimeout(() => set({ justEnded: false }), REACTION_MS);
    }

    return {
      justEnded: false,
      load: () => void open(),
      unload() {
        if (get().progress) set({ failure: 'interrupted' });
        stopAttempt();
        close();
      },
      async draft(text, onDrafted) {
        stopAttempt();
        attempt = new AbortController();
        const { signal } = attempt;
        let failure: Drafting['failure'] = 'loading';
        set({ failure: undefined, progress: { fraction: 0, hypotheses: [] } });
        try {
          const { drafter } = await ready(signal);
          failure = 'drafting';
          const board = await drafter.draft(text, signal, (progress) => {
            if (!signal.aborted) set({ progress });
          });
          if (signal.aborted) return;
          onDrafted(board);
          end();
        } catch {
          if (signal.aborted) return;
          checked = closeIfBroken();
          end(failure);
        }
      },
      async suggest(board, signal, onFact, onProgress) {
        const { drafter, rates } = await ready(signal);
        if (!rates) throw new Error('The model has not passed its trial');
        try {
          await drafter.suggest(board, signal, onFact, onProgress);
        } catch (error) {
          if (!signal.aborted) checked = closeIfBroken();
          throw error;
        }
      },
      cancel() {
        stopAttempt();
        if (get().loaded !== undefined) close();
      },
      forgetFailure: () => set({ failure: undefined }),
    };
  });
}
