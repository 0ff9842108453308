import { router } from 'expo-router';
import { useEffect } from 'react';

import { useJournalState } from '@/features/store/state';
import { onForeground } from '@/utils/lifecycle';

import { notifier } from './notifier';
import { syncReminders } from './reminders';

function openCheckIn(id: string): void {
  router.navigate(`/board/${id}/check-in`);
}

/** For the root layout, once the journal is open. It never asks for permission. */
export function useReminders(): void {
  useEffect(() => {
    void syncReminders(true);
    const stops = [
      // Permission and the time zone can both change while the app is away.
      onForeground(() => void syncReminders()),
      useJournalState.subscribe(({ summaries }, before) => {
        if (summaries !== before.summaries) void syncReminders();
      }),
      notifier?.onTap(openCheckIn),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, []);
}
