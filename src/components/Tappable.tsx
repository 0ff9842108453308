import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY } from './theme';
import { useSinglePress, type PressHandler } from './useSinglePress';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of all that can be pressed: a button by default, which dims under the finger. */
export function Tappable({ onPress, style, ...rest }: TappableProps): ReactNode {
  const { press, pending } = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={pending}
      onPress={press}
      style={({ pressed }) => [style, (pressed || pending) && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
