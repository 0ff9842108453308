import { isSameData } from '@/utils/sameData';

import { journal } from './journal';
import type { Settings } from './repository/settingsSchema';
import { useJournalState } from './state';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useJournalState((state) => state.settings[name]);
}

export async function updateSettings(changes: Partial<Settings>): Promise<boolean> {
  const { settings } = journal();
  const next = { ...settings.latest, ...changes };
  return isSameData(next, settings.latest) || settings.set(next, 'atOnce');
}

export function dismissNotice(name: string): Promise<boolean> {
  const { dismissed } = journal().settings.latest;
  return updateSettings({ dismissed: { ...dismissed, [name]: new Date().toISOString() } });
}
