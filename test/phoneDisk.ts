import { openJournal } from '@/features/store/journal';
import { SAFETY_COPY_POLICY } from '@/features/store/repository/copyPolicy';
import type { KeyValueStore } from '@/features/store/storage/keyValue';
import { withSafetyCopy } from '@/features/store/storage/safetyCopy';
import type { OnProgress } from '@/utils/batches';

import { storedRecords, type JournalContents } from './builders';
import { memoryStore } from './memoryStore';

/** A phone's two stores, which outlive any number of launches. */
export class PhoneDisk {
  main: Map<string, string>;
  copy = new Map<string, string>();
  /** Sees each change to either store before it is made, and may throw to fail it. */
  beforeChange: (key: string, value: string | null, file: 'main' | 'copy') => void = () =>
    undefined;
  /** The keys that the journal has read since the last launch. */
  reads: string[] = [];
  private launches = 0;

  constructor(contents?: JournalContents) {
    this.main = new Map(contents && storedRecords(contents));
  }

  /** Kills the running app, if any, and starts it again. */
  async launch(onProgress?: OnProgress): Promise<void> {
    const launch = ++this.launches;
    const open = (file: 'main' | 'copy'): KeyValueStore =>
      memoryStore(this[file], (key, value) => {
        if (launch !== this.launches) throw new Error('Killed');
        this.beforeChange(key, value, file);
      });
    const storage = await withSafetyCopy(open('main'), open('copy'), SAFETY_COPY_POLICY);
    const get = (key: string): Promise<string | undefined> => {
      this.reads.push(key);
      return storage.store.get(key);
    };
    this.reads = [];
    await openJournal({ ...storage, store: { ...storage.store, get } }, onProgress);
  }

  fill(): void {
    this.beforeChange = (_, value) => {
      if (value !== null) throw new Error('No space left');
    };
  }

  free(): void {
    this.beforeChange = () => undefined;
  }
}
