import { z } from 'zod';

import { inBatches } from '@/utils/batches';

import type { Change, KeyValueStore } from '../storage/keyValue';
import { decode, encode } from './format';
import { DRAFT, namesUnder } from './keys';

/** Unsaved form text. When its write fails it still lasts in memory, and Save reports the fault. */
export class Drafts {
  private readonly values = new Map<string, unknown>();

  private constructor(private readonly store: KeyValueStore) {}

  static async open(store: KeyValueStore, keys: string[]): Promise<Drafts> {
    const drafts = new Drafts(store);
    await inBatches(namesUnder(DRAFT, keys), async (name) => {
      drafts.values.set(name, decode((await store.get(DRAFT + name)) ?? '', z.unknown()).value);
    });
    return drafts;
  }

  get(name: string): unknown {
    return this.values.get(name);
  }

  set(name: string, value: unknown): void {
    this.values.set(name, value);
    this.write([[DRAFT + name, encode(value)]]);
  }

  discard(name: string): void {
    if (this.values.delete(name)) this.write([[DRAFT + name, null]]);
  }

  /** Discards each draft whose name holds this id. */
  discardAbout(id: string): void {
    for (const name of [...this.values.keys()]) if (name.includes(id)) this.discard(name);
  }

  private write(changes: Change[]): void {
    this.store.write(changes).catch(() => undefined);
  }
}
