import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppRoot } from '@/features/launch/AppRoot';
import { useReminders } from '@/features/reminders/useReminders';

export { ErrorScreen as ErrorBoundary } from '@/components/ErrorScreen';

function Screens(): ReactNode {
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
