import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { space } from './theme';
import { UiProvider } from './UiProvider';

/** The root layout's `ErrorBoundary`. It replaces that layout, so it brings its own provider. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const goHome = async (): Promise<void> => {
    router.replace('/');
    await retry();
  };
  return (
    <UiProvider>
      <ScrollView role="main" contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          title="This screen ran into a problem"
          message="Everything that you saved is still on this device."
        >
          <Button label="Try again" variant="primary" onPress={retry} />
          <Button label="Go to the start" onPress={goHome} />
        </EmptyState>
      </ScrollView>
    </UiProvider>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: space.lg } });
