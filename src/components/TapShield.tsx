import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type NativeSyntheticEvent } from 'react-native';

import { noteTap, useShieldedArea } from './platform/lastTap';
import type { ChildrenProps } from './platform/types';

function onRelease({ nativeEvent }: NativeSyntheticEvent<{ pageX: number; pageY: number }>): void {
  noteTap(nativeEvent.pageX, nativeEvent.pageY);
}

// A mouse ends no touch, and its press on the shield would take the focus from a field.
const WATCH = Platform.OS === 'web' ? { onPointerUp: onRelease } : { onTouchEnd: onRelease };
const KEEP_FOCUS = { onMouseDown: (event: Event): void => event.preventDefault() };

/** Watches taps on its children, and covers the last one when `shieldLastTap` asks. */
export function TapShield({ children }: ChildrenProps): ReactNode {
  const area = useShieldedArea();
  return (
    <>
      <View {...WATCH} style={styles.app}>
        {children}
      </View>
      {area && (
        <View
          testID="tap-shield"
          collapsable={false}
          {...KEEP_FOCUS}
          style={[styles.shield, area]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, shield: { position: 'absolute' } });
