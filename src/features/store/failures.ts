import { Refusal } from '@/features/domain/refusal';

import { StorageErased } from './storage/keyValue';

const STORAGE_FAILED =
  "Couldn't save that change. The device may be out of space. Everything saved before is safe.";

const STORAGE_ERASED =
  'Not saved: the browser has erased this journal. Before you reload, go to Boards and export what is left.';

export const BOARD_GONE = 'That board is no longer in the journal.';

const listeners = new Set<(message: string) => void>();
/** For each action under way, what the user has been told since it began. */
const underWay = new Set<Set<string>>();

/** Hears why an action was refused or not saved. The message still needs the vocabulary. */
export function onFailure(listener: (message: string) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function messageFor(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return error instanceof StorageErased ? STORAGE_ERASED : STORAGE_FAILED;
}

/** Many writes may be under way when the disk fills, and actions that overlap say so once. */
export function reportFailure(error: unknown): void {
  const message = messageFor(error);
  if ([...underWay].some((reported) => reported.has(message))) return;
  for (const reported of underWay) reported.add(message);
  for (const listener of listeners) listener(message);
}

/** Runs an action. A failure is reported to the user and gives `otherwise`. */
export async function attempt<T>(action: () => Promise<T>, otherwise: T): Promise<T> {
  const reported = new Set<string>();
  underWay.add(reported);
  try {
    return await action();
  } catch (error) {
    reportFailure(error);
    return otherwise;
  } finally {
    underWay.delete(reported);
  }
}
