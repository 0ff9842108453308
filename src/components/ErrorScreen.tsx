import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { goHome } from './goBack';
import { Screen } from './Screen';
import { space } from './theme';
import { UiProvider } from './UiProvider';

const NOTHING_LOST = 'Everything that you saved is still on this device.';

/** A tab has nothing to dismiss. */
function leave(): void {
  if (router.canDismiss()) goHome();
  else router.navigate('/');
}

/** Takes the place of one screen that failed to draw. The others, and the tabs, carry on. */
export function ScreenError({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen title="Problem">
      <EmptyState
        icon={TriangleAlert}
        title="This screen ran into a problem"
        message={NOTHING_LOST}
      >
        <Button label="Try again" variant="primary" onPress={retry} />
        <Button label="Go to your boards" onPress={leave} />
      </EmptyState>
    </Screen>
  );
}

/** Takes the place of the root layout, so it brings its own provider. */
export function AppError({ retry }: ErrorBoundaryProps): ReactNode {
  const restart = async (): Promise<void> => {
    router.replace('/');
    await retry();
  };
  return (
    <UiProvider>
      <ScrollView role="main" contentContainerStyle={styles.content}>
        <EmptyState icon={TriangleAlert} title="The app ran into a problem" message={NOTHING_LOST}>
          <Button label="Go to your boards" variant="primary" onPress={restart} />
        </EmptyState>
      </ScrollView>
    </UiProvider>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: space.lg } });
