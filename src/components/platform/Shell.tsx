import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useTheme } from '../theme';
import { ToastHost } from '../ToastHost';
import { useSheetLayers } from './sheetLayers';
import type { ChildrenProps } from './types';

/** Lays the open sheets over the app, and toasts over those. */
export function Shell({ children }: ChildrenProps): ReactNode {
  const { background } = useTheme().colors;
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  const layers = Array.from(useSheetLayers());

  return (
    <KeyboardProvider>
      <View collapsable={false} aria-hidden={layers.length > 0} style={styles.app}>
        {children}
      </View>
      {layers.map(([id, layer], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {layer}
        </View>
      ))}
      <ToastHost />
    </KeyboardProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
