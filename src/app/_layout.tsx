import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppRoot } from '@/features/launch/AppRoot';

export { ErrorScreen as ErrorBoundary } from '@/components/ErrorScreen';

function Screens(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function RootLayout(): ReactNode {
  return (
    <AppRoot>
      <Screens />
    </AppRoot>
  );
}
