import { setBayesMode } from '@/features/journal/board';

import { putBoards, readBoards } from './boards';
import { attempt } from './failures';
import { journal } from './journal';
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

/** The setting changes last, so that after an interruption the same toggle finishes the job. */
export function setStrictBayes(on: boolean): Promise<boolean> {
  return attempt(async () => {
    const { boards } = journal();
    const open = await boards.whenSettled(() =>
      boards.summaries().filter(({ status }) => status === 'open'),
    );
    const behind = (await readBoards(open.map(({ id }) => id))).filter(
      ({ bayesMode }) => bayesMode !== on,
    );
    const switched = await putBoards(behind.map((board) => setBayesMode(board, on)));
    return switched && updateSettings({ strictBayes: on });
  }, false);
}
