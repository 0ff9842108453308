import type { ReactNode } from 'react';
import { TextInput, type HostInstance, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import type { AboveKeyboardProps, KeyboardScrollProps } from './types';

export { KeyboardProvider } from 'react-native-keyboard-controller';

export function focusedField(): HostInstance | null {
  return TextInput.State.currentlyFocusedInput();
}

/** For a list, whose last rows the keyboard would otherwise cover. */
export const DISMISS_MODE: ScrollViewProps['keyboardDismissMode'] = 'on-drag';

export function KeyboardScroll({ clearance, ...rest }: KeyboardScrollProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={clearance}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...rest}
    />
  );
}

export function AboveKeyboard({ enabled, inset, children }: AboveKeyboardProps): ReactNode {
  return (
    <KeyboardStickyView enabled={enabled} offset={{ opened: inset }}>
      {children}
    </KeyboardStickyView>
  );
}
