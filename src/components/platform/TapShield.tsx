import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { noteTap, useShieldedArea } from './lastTap';
import type { ChildrenProps } from './types';

function onTouchEnd({ nativeEvent }: GestureResponderEvent): void {
  noteTap(nativeEvent.pageX, nativeEvent.pageY);
}

/** Watches taps on its children, and covers the last one when `shieldLastTap` asks. */
export function TapShield({ children }: ChildrenProps): ReactNode {
  const area = useShieldedArea();
  return (
    <>
      <View onTouchEnd={onTouchEnd} style={styles.app}>
        {children}
      </View>
      {area && <View testID="tap-shield" collapsable={false} style={[styles.shield, area]} />}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, shield: { position: 'absolute' } });
