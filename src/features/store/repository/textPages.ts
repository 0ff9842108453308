import type { Board } from '@/features/domain/schema';
import { boardTextsSchema, textsOf, type BoardTexts } from '@/features/domain/search';
import { hashOf } from '@/utils/hash';

import type { Change, KeyValueStore } from '../storage/keyValue';
import { decodeIndex, encodeIndex } from './indexFormat';
import { TEXTS } from './keys';

// A record for each board would double the keys that a launch lists, and one for all would be
// megabytes to read for a single pre-mortem.
const PAGES = 64;

export function pageKeyOf(id: string): string {
  return TEXTS + (hashOf(id) % PAGES);
}

/** The part of the index that a launch does not read. `Boards` saves it with the summaries. */
export class TextPages {
  private readonly pages = new Map<string, Map<string, BoardTexts>>();
  /** Boards that their pages have yet to take in, so that a tap folds no long text. */
  private readonly changed = new Map<string, Board | undefined>();

  constructor(private readonly store: KeyValueStore) {}

  set(id: string, board: Board | undefined): void {
    this.changed.set(id, board);
  }

  /** Whether every page is level with its boards, as `load` leaves it. */
  get isCurrent(): boolean {
    return this.changed.size === 0;
  }

  /** Reads the pages of these boards, and brings every changed board's page up to date. */
  async load(ids: string[] = []): Promise<void> {
    const keys = new Set([...ids, ...this.changed.keys()].map(pageKeyOf));
    await Promise.all([...keys].map((key) => this.loadPage(key)));
    for (const [id, board] of this.changed) {
      const page = this.pages.get(pageKeyOf(id));
      if (!page) continue;
      if (board) page.set(id, textsOf(board));
      else page.delete(id);
      this.changed.delete(id);
    }
  }

  get(id: string): BoardTexts | undefined {
    return this.pages.get(pageKeyOf(id))?.get(id);
  }

  /** What stores the pages of these boards. */
  changesFor(ids: string[]): Change[] {
    return [...new Set(ids.map(pageKeyOf))].map((key) => {
      const entries = [...(this.pages.get(key)?.values() ?? [])];
      return [key, entries.length > 0 ? encodeIndex(entries) : null];
    });
  }

  private async loadPage(key: string): Promise<void> {
    if (this.pages.has(key)) return;
    // One that can't be read is made again from its boards, like one that is damaged.
    const text = await this.store.get(key).catch(() => undefined);
    // Another call may have loaded it meanwhile, and changed it since.
    if (this.pages.has(key)) return;
    const entries = decodeIndex(text, boardTextsSchema) ?? [];
    this.pages.set(key, new Map(entries.map((entry) => [entry.id, entry])));
  }
}
