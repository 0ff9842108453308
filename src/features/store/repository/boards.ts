import { boardSchema, type Board } from '@/features/domain/schema';
import { boardSummarySchema, summarise, type BoardSummary } from '@/features/domain/summary';
import { inBatches, type OnProgress } from '@/utils/batches';

import type { Change } from '../storage/keyValue';
import { decodeIndex, encodeIndex } from './indexFormat';
import { BOARD, DIRTY, INDEX_KEY, namesUnder } from './keys';
import type { Records } from './records';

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

  private constructor(private readonly records: Records) {}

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
    await inBatches([...dirty], async (id) => boards.list(id, await boards.read(id)), onProgress);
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
    const board = await this.records.read(BOARD + id, boardSchema, (found) => found.id === id);
    if (!board && this.index.has(id)) this.list(id, undefined);
    return board;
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
  saveIndex(): Promise<void> {
    return this.whenSettled(async () => {
      const ids = [...this.unindexed];
      if (ids.length === 0) return;
      this.unindexed.clear();
      this.marked.clear();
      const unmark = ids.map((id): Change => [DIRTY + id, null]);
      await this.records.store
        .write([[INDEX_KEY, encodeIndex(this.summaries())], ...unmark])
        .catch(() => ids.forEach((id) => this.unindexed.add(id)));
    });
  }

  private list(id: string, board: Board | undefined): void {
    if (board) this.index.set(id, summarise(board));
    else this.index.delete(id);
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
