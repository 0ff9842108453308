import type { ReactNode } from 'react';

import type { Action } from '@/components/Button';
import { QuietNote } from '@/components/QuietNote';
import { dismissNotice, useSetting } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';

import { turnOnReminders, useReminderStatus, type ReminderStatus } from './reminders';

interface Note {
  /** Under which its dismissal is remembered. */
  name: string;
  cause: string;
  action?: Action;
}

const OFF: Note = {
  name: 'reminders-off',
  cause: 'Notifications are off, so no reminder will be sent.',
  action: { label: 'Turn on reminders', onPress: turnOnReminders },
};

const NOTES: Record<ReminderStatus, Note | undefined> = {
  granted: undefined,
  askable: OFF,
  blocked: OFF,
  unsupported: { name: OFF.name, cause: "A browser can't send reminders." },
  failed: { name: 'reminders-failed', cause: "Couldn't set a reminder. Your conclusion is saved." },
};

/** For home: says why no reminder will come, while a check-in is waiting and until dismissed. */
export function ReminderNote(): ReactNode {
  const status = useReminderStatus();
  const dismissed = useSetting('dismissed');
  const waiting = useJournalState(({ summaries }) => summaries).some(
    (board) => board.status === 'concluded',
  );
  const note = status && NOTES[status];
  if (!waiting || !note || dismissed[note.name]) return null;
  return (
    <QuietNote
      message={`${note.cause} Boards that are due appear at the top of this screen.`}
      action={note.action}
      onDismiss={() => dismissNotice(note.name)}
      testID="reminder-note"
    />
  );
}
