import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** Focusable, so that the keyboard can scroll it. */
export function InnerScroll({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return (
    <View tabIndex={0} style={[styles.box, style]}>
      {children}
    </View>
  );
}

// React Native's types lack `auto`, which shows a scroll bar only when it is needed.
const styles = StyleSheet.create({ box: { overflow: 'auto' as ViewStyle['overflow'] } });
