import { boardSchema, type Board } from '@/features/domain/schema';
import type { TextsById } from '@/features/domain/search';
import { boardSummarySchema, summarise, type BoardSummary } from '@/features/domain/summary';
import { inBatches, type OnProgress } from '@/utils/batches';

import type { Change } from '../storage/keyValue';
import { decodeIndex, encodeIndex } from './indexFormat';
import { BOARD, DIRTY, INDEX_KEY, namesUnder, TEXTS } from './keys';
import type { Records } from './records';
import { TextPages } from './textPages';

/**
 * Boards and their index. The index is too large to rewrite on a tap, so a write marks its board
 * as dirty first, `saveIndex` catches up later, and a launch repairs whatever is still marked.
 */
export class Boards {
  private readonly index = new Map<string, BoardSummary>();
  private sorted: BoardSummary[] | undefined;
  /** Boards whose summary is right in memory but not yet in the stored index. */
  private readonly unindexed = new Set<string>();
  /** Boards whose dirty mark is known to be stored, so that a tap need not write it again. */
  private readonly marked = new Set<string>();
  private readonly writeCounts = new Map<string, number>();
  private readonly deleting = new Set<string>();
  private readonly writes = new Set<Promise<unknown>>();
  private inMemory: Map<string, Board> | undefined;
  private readonly pages: TextPages;

  private constructor(private readonly records: Records) {
    this.pages = new TextPages(records.store);
  }

  static async open(
    records: Records,
    keys: string[],
    index: string | undefined,
    onProgress?: OnProgress,
  ): Promise<Boards> {
    const boards = new Boards(records);
    const stored = new Set(namesUnder(BOARD, keys));
    const dirty = new Set(namesUnder(DIRTY, keys));
    const summaries = decodeIndex(index, boardSummarySchema);
    for (const summary of summaries ?? []) {
      if (stored.has(summary.id) && !dirty.has(summary.id)) boards.index.set(summary.id, summary);
      else dirty.add(summary.id);
    }
    for (const id of stored) if (!boards.index.has(id)) dirty.add(id);
    if (!summaries) {
      // They may hold the text of a board that has since been deleted.
      const pages = keys.filter((key) => key.startsWith(TEXTS));
      await records.store.write(pages.map((key) => [key, null])).catch(() => undefined);
    }
    await inBatches([...dirty], (id) => boards.relist(id), onProgress);
    if (!summaries) await boards.saveIndex();
    return boards;
  }

  get count(): number {
    return this.index.size;
  }

  /** The latest updated first. It is the same array until a board changes. */
  summaries(): BoardSummary[] {
    return (this.sorted ??= [...this.index.values()].sort(latestFirst));
  }

  async read(id: string): Promise<Board | undefined> {
    if (this.inMemory) return this.inMemory.get(id);
    const board = await this.records.read(BOARD + id, boardSchema, (found) => found.id === id);
    if (!board && this.index.has(id)) this.list(id, undefined);
    return board;
  }

  /**
   * The long texts of these boards. A board is read only if its page has been lost or damaged, and
   * is left out if that fails too.
   */
  async texts(ids: string[]): Promise<TextsById> {
    await this.pages.load(ids);
    const lost = ids.filter((id) => this.has(id) && !this.pages.get(id));
    await inBatches(lost, (id) => this.relist(id).catch(() => undefined));
    return new Map(ids.flatMap((id) => this.pages.get(id) ?? []).map((each) => [each.id, each]));
  }

  save(board: Board): Promise<void> {
    const { id } = board;
    const mark: Change[] = this.marked.has(id) ? [] : [[DIRTY + id, '1']];
    const write = this.records.write(BOARD + id, board, mark).then(() => {
      this.marked.add(id);
      this.list(id, board);
    });
    return this.track(id, write);
  }

  delete(id: string): Promise<void> {
    this.deleting.add(id);
    const write = this.records.delete(BOARD + id);
    return this.track(
      id,
      write.then(() => this.list(id, undefined)),
    ).finally(() => this.deleting.delete(id));
  }

  /** Storage is gone, so these are now the only boards. */
  fallBackTo(boards: Board[]): void {
    this.inMemory = new Map(boards.map((board) => [board.id, board]));
    for (const id of [...this.index.keys()]) this.list(id, this.inMemory.get(id));
  }

  /** False from the moment that its deletion starts, when saving it would bring it back. */
  has(id: string): boolean {
    return this.index.has(id) && !this.deleting.has(id);
  }

  /** Rises as each write to the board starts, to tell when one has overtaken a read. */
  writeCountOf(id: string): number {
    return this.writeCounts.get(id) ?? 0;
  }

  /** Runs `task` at a moment when no write is under way. */
  async whenSettled<T>(task: () => T): Promise<Awaited<T>> {
    while (this.writes.size > 0) await Promise.all(this.writes);
    return await task();
  }

  /** A failure is harmless: the marks stay, and the next launch repairs from them. */
  async saveIndex(): Promise<void> {
    let ids: string[] = [];
    try {
      while (this.writes.size > 0 || !this.pages.isCurrent) {
        await this.whenSettled(() => this.pages.load());
      }
      ids = [...this.unindexed];
      if (ids.length === 0) return;
      this.unindexed.clear();
      this.marked.clear();
      await this.records.store.write([
        ...this.pages.changesFor(ids),
        [INDEX_KEY, encodeIndex(this.summaries())],
        ...ids.map((id): Change => [DIRTY + id, null]),
      ]);
    } catch {
      for (const id of ids) this.unindexed.add(id);
    }
  }

  private async relist(id: string): Promise<void> {
    const writeCount = this.writeCountOf(id);
    const board = await this.read(id);
    if (this.writeCountOf(id) === writeCount) this.list(id, board);
    await this.pages.load();
  }

  private list(id: string, board: Board | undefined): void {
    if (board) this.index.set(id, summarise(board));
    else this.index.delete(id);
    this.pages.set(id, board);
    this.unindexed.add(id);
    this.sorted = undefined;
  }

  private track(id: string, write: Promise<void>): Promise<void> {
    this.writeCounts.set(id, this.writeCountOf(id) + 1);
    const settled: Promise<unknown> = write
      .catch(() => undefined)
      .then(() => this.writes.delete(settled));
    this.writes.add(settled);
    return write;
  }
}

function latestFirst(a: BoardSummary, b: BoardSummary): number {
  if (a.updatedAt === b.updatedAt) return a.id < b.id ? -1 : 1;
  return a.updatedAt > b.updatedAt ? -1 : 1;
}
