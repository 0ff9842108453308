import { Linking } from 'react-native';
import { create } from 'zustand';

import { dismissNotice } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';

import { notifier } from './notifier';
import { planReminders } from './plan';
import { reconcile } from './reconcile';
import type { Permission } from './types';

const PROMPT = 'reminder-permission';

export type ReminderStatus = Permission | 'failed' | 'unsupported';

/** How the last attempt to schedule went. Unknown until the first has finished. */
export const useReminderStatus = create<ReminderStatus | undefined>(() => undefined);

let queue = Promise.resolve();

/** Never rejects. Runs take turns, and each reads the journal when its own turn comes. */
export function syncReminders(rearm: boolean = false): Promise<void> {
  queue = queue.then(async () => {
    if (!notifier) return useReminderStatus.setState('unsupported');
    const plan = planReminders(useJournalState.getState().summaries, Date.now());
    const status = await reconcile(notifier, plan, rearm).catch(() => 'failed' as const);
    useReminderStatus.setState(status);
  });
  return queue;
}

async function ask(): Promise<void> {
  try {
    await notifier?.askPermission();
    await dismissNotice(PROMPT);
  } catch {
    // The prompt is left for the next conclusion, and the note on home says that reminders are off.
  }
  await syncReminders();
}

/** Call it when a conclusion has been saved. Only the first one asks for permission. */
export async function offerReminders(): Promise<void> {
  if (notifier && !useJournalState.getState().settings.dismissed[PROMPT]) await ask();
}

/** At the user's own request: the prompt while the system still shows it, else its settings. */
export async function turnOnReminders(): Promise<void> {
  if (useReminderStatus.getState() === 'askable') await ask();
  else await Linking.openSettings();
}
