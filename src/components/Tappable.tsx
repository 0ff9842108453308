import { use, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SheetContext } from './sheet/context';
import { PRESSED_OPACITY } from './theme';
import { useSinglePress, type PressHandler } from './useSinglePress';

// A phone measures a sheet's buttons through the screen that opened it, and would drop their
// presses once that has scrolled. The sheet's own drag still cancels a press.
const WHOLE_SCREEN = 10_000;

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be pressed: a button by default, which dims under the finger. */
export function Tappable({ onPress, style, ...rest }: TappableProps): ReactNode {
  const { press, pending } = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={pending}
      onPress={press}
      pressRetentionOffset={use(SheetContext) ? WHOLE_SCREEN : undefined}
      style={({ pressed }) => [style, (pressed || pending) && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
