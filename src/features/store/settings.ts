import { setBayesMode } from '@/features/domain/board';
import { inBatches } from '@/utils/batches';

import { reviseBoard } from './edits';
import { attempt } from './failures';
import { journal } from './journal';
import type { Boards } from './repository/boards';
import type { Settings } from './repository/settingsSchema';
import { useJournalState } from './state';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useJournalState((state) => state.settings[name]);
}

export async function updateSettings(changes: Partial<Settings>): Promise<boolean> {
  const { settings } = journal();
  const next = { ...settings.latest, ...changes };
  return JSON.stringify(next) === JSON.stringify(settings.latest) || settings.set(next, 'atOnce');
}

export function dismissNotice(name: string): Promise<boolean> {
  const { dismissed } = journal().settings.latest;
  return updateSettings({ dismissed: { ...dismissed, [name]: new Date().toISOString() } });
}

/** Stops at the first board that can't be saved. `done` holds those that need no second look. */
async function switchOpenBoards(boards: Boards, on: boolean, done: Set<string>): Promise<boolean> {
  const summaries = await boards.whenSettled(() => boards.summaries());
  let saved = true;
  await inBatches(
    summaries.filter(({ id, status }) => status === 'open' && !done.has(id)),
    async ({ id }) => {
      done.add(id);
      if (saved && !(await reviseBoard(id, (board) => setBayesMode(board, on)))) saved = false;
    },
  );
  return saved;
}

/** The setting changes late, so that after an interruption the same toggle finishes the job. */
export async function setStrictBayes(on: boolean): Promise<boolean> {
  const { boards } = journal();
  const done = new Set<string>();
  const saved = await attempt(
    async () =>
      (await switchOpenBoards(boards, on, done)) &&
      // Delete all may have come in between.
      boards === journal().boards &&
      (await updateSettings({ strictBayes: on })) &&
      // Boards that were created or reopened meanwhile took the old setting.
      switchOpenBoards(boards, on, done),
    false,
  );
  await boards.saveIndex();
  return saved;
}
