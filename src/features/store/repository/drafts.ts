import { z } from 'zod';

import type { Board } from '@/features/domain/schema';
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

  /** `id` is a board's or a template's. */
  discardAbout(id: string): void {
    for (const name of this.namesAbout(id)) this.discard(name);
  }

  /** Discards the drafts about a hypothesis, evidence or a conclusion that the board has lost. */
  discardOrphans({ id, hypotheses, evidence, conclusion }: Board): void {
    const parts = [...hypotheses, ...evidence].map((part) => part.id);
    const endings = [id, ...parts, ...(conclusion ? [conclusion.concludedAt] : [])];
    for (const name of this.namesAbout(id)) {
      if (!endings.some((ending) => name.endsWith(ending))) this.discard(name);
    }
  }

  private namesAbout(id: string): string[] {
    return [...this.values.keys()].filter((name) => name.includes(id));
  }

  private write(changes: Change[]): void {
    this.store.write(changes).catch(() => undefined);
  }
}
