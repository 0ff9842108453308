import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PortalProvider } from 'react-native-teleport';

import { KeyboardProvider } from './platform/keyboard';
import type { ChildrenProps } from './platform/types';
import { useOpenSheets } from './sheet/openSheets';
import { ToastHost } from './ToastHost';

/** Lays the open sheets over the app, and toasts over those. */
export function Shell({ children }: ChildrenProps): ReactNode {
  const covered = useOpenSheets((open) => open.length > 0);
  return (
    <KeyboardProvider>
      <PortalProvider>
        <View id="app" collapsable={false} aria-hidden={covered} style={styles.app}>
          {children}
        </View>
      </PortalProvider>
      <View role="status" style={styles.toasts}>
        <ToastHost />
      </View>
    </KeyboardProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  toasts: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
