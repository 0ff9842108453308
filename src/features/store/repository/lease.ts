import { Refusal } from '@/features/domain/refusal';

import type { KeyValueStore } from '../storage/keyValue';

export interface Lease extends KeyValueStore {
  /** Refuses every later write, so that work begun before Delete all can't bring anything back. */
  end(): void;
}

/** One open journal's use of the device's store. */
export function lease(store: KeyValueStore): Lease {
  let ended = false;
  return {
    ...store,
    write: (changes) =>
      ended
        ? Promise.reject(new Refusal('Not saved: all data is being deleted.'))
        : store.write(changes),
    end() {
      ended = true;
    },
  };
}
