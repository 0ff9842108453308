import type { ReactNode } from 'react';

import { ExportNudge } from '@/features/backup/ExportNudge';
import { StoreTrouble } from '@/features/backup/StoreTrouble';
import { HomeScreen } from '@/features/boards/HomeScreen';
import { starterExamples } from '@/features/library/examples';
import { ReminderNote } from '@/features/reminders/ReminderNote';

export default function HomeRoute(): ReactNode {
  return (
    <HomeScreen
      examples={starterExamples}
      notices={
        <>
          <StoreTrouble />
          <ReminderNote />
          <ExportNudge />
        </>
      }
    />
  );
}
