import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAiAvailability } from '@/features/drafting/useAiAvailability';
import { AppRoot } from '@/features/launch/AppRoot';
import { useReminders } from '@/features/reminders/useReminders';

export { ErrorScreen as ErrorBoundary } from '@/components/ErrorScreen';

function Screens(): ReactNode {
  useAiAvailability();
  useReminders();
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function RootLayout(): ReactNode {
  return (
    <AppRoot>
      <Screens />
    </AppRoot>
  );
}
