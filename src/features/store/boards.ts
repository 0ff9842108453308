import { copyBoard } from '@/features/domain/copy';
import { MAX_BOARDS } from '@/features/domain/limits';
import { Refusal } from '@/features/domain/refusal';
import type { Board } from '@/features/domain/schema';
import { boardFromSeed, type BoardSeed, type NewBoardContext } from '@/features/domain/seed';
import { inBatches, type OnProgress } from '@/utils/batches';
import { newId } from '@/utils/ids';
import { formatCount } from '@/utils/text';

import { attempt, BOARD_GONE } from './failures';
import { startHistory } from './history';
import { journal } from './journal';
import { forgetBoard, keepBoard } from './loadedBoards';
import { publishSummaries } from './summaries';

async function addBoard(make: (context: NewBoardContext) => Board): Promise<string> {
  const { boards } = journal();
  if (boards.count >= MAX_BOARDS) {
    throw new Refusal(`A journal holds at most ${formatCount(MAX_BOARDS)} boards.`);
  }
  const board = {
    ...make({ now: new Date(), newId }),
    revision: 0,
  };
  await boards.save(board);
  keepBoard(board);
  await publishSummaries();
  return board.id;
}

/** Resolves to the new board's id once it is saved, or to nothing after a toast. */
export function createBoard(seed: BoardSeed, origin: Board['origin']): Promise<string | undefined> {
  return attempt(() => addBoard((context) => boardFromSeed(seed, origin, context)), undefined);
}

export function duplicateBoard(id: string): Promise<string | undefined> {
  return attempt(async () => {
    const board = await journal().boards.read(id);
    if (!board) throw new Refusal(BOARD_GONE);
    const titles = journal()
      .boards.summaries()
      .map(({ title }) => title);
    return addBoard((context) => copyBoard(board, context, titles));
  }, undefined);
}

export function deleteBoard(id: string): Promise<boolean> {
  return attempt(async () => {
    const { boards, unsaved } = journal();
    // Unsaved text goes first: after an interruption, nothing would lead to it.
    unsaved.discardAbout(id);
    await boards.delete(id);
    forgetBoard(id);
    await publishSummaries();
    // The stored index still holds the board's title.
    await boards.saveIndex();
    return true;
  }, false);
}

/** Leaves out a board that turns out to be unreadable, which `troubles` then lists. */
export async function readBoards(ids: string[], onProgress?: OnProgress): Promise<Board[]> {
  const { boards } = journal();
  const found = await inBatches(ids, (id) => boards.read(id), onProgress);
  await publishSummaries();
  return found.filter((board) => board !== undefined);
}

/** Stores boards as they are, over any with the same id. It can be repeated after a failure. */
export async function putBoards(incoming: Board[], onProgress?: OnProgress): Promise<boolean> {
  const { boards, unsaved, loaded } = journal();
  const put = async (board: Board): Promise<boolean> => {
    const saved = await (loaded.get(board.id)?.set(startHistory(board), 'onceSaved') ??
      boards.save(board).then(() => true));
    // It was typed over the board that this one replaces.
    if (saved) unsaved.discardAbout(board.id);
    return saved;
  };
  const saved = await attempt(
    async () => (await inBatches(incoming, put, onProgress)).every(Boolean),
    false,
  );
  await publishSummaries();
  await boards.saveIndex();
  return saved;
}
