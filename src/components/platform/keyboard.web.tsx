import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import type { AboveKeyboardProps, KeyboardScrollProps } from './types';

// A browser keeps the focused field in view by itself.

export { Fragment as KeyboardProvider } from 'react';

export function focusedField(): Element | null {
  return document.querySelector('input:focus, textarea:focus');
}

export const DISMISS_MODE: ScrollViewProps['keyboardDismissMode'] = 'none';

export function KeyboardScroll({ clearance: _clearance, ...rest }: KeyboardScrollProps): ReactNode {
  // Focusable, so that a page of text alone can be scrolled by keyboard.
  return <ScrollView tabIndex={0} {...rest} />;
}

export function AboveKeyboard({ children }: AboveKeyboardProps): ReactNode {
  return children;
}
