import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenError } from '@/components/ErrorScreen';
import { useAiAvailability } from '@/features/drafting/useAiAvailability';
import { AppRoot } from '@/features/launch/AppRoot';
import { useReminders } from '@/features/reminders/useReminders';

export { AppError as ErrorBoundary } from '@/components/ErrorScreen';

export const unstable_settings = { screenErrorBoundary: ScreenError };

function Screens(): ReactNode {
  useAiAvailability();
  useReminders();
  // From iOS 26 a swipe anywhere goes back, even one that begins on a slider. The edge still does.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}

export default function RootLayout(): ReactNode {
  return (
    <AppRoot>
      <Screens />
    </AppRoot>
  );
}
