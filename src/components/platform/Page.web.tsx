import Constants from 'expo-constants';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { isShown } from './isShown.web';
import type { PageProps } from './types';

export function Page({ title, style, ...rest }: PageProps): ReactNode {
  const focused = useIsFocused();
  const page = useRef<View & HTMLElement>(null);

  useEffect(() => {
    if (focused) document.title = `${title} · ${Constants.expoConfig?.name}`;
  }, [focused, title]);

  // The control that led here has gone. Keyboard and screen reader start from the top of the page.
  useEffect(() => {
    const { activeElement, body } = document;
    const stranded = activeElement === body || !activeElement || !isShown(activeElement);
    if (focused && stranded) page.current?.focus({ preventScroll: true });
  }, [focused]);

  // The navigator only covers a tab that was left, and the keyboard would still reach it.
  return (
    <View
      ref={page}
      role="main"
      tabIndex={-1}
      style={[style, !focused && { display: 'none' }]}
      {...rest}
    />
  );
}
