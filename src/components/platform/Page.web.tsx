import Constants from 'expo-constants';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import type { PageProps } from './types';

export function Page({ title, style, ...rest }: PageProps): ReactNode {
  const focused = useIsFocused();

  useEffect(() => {
    if (focused) document.title = `${title} · ${Constants.expoConfig?.name}`;
  }, [focused, title]);

  // The navigator only covers a tab that was left, and the keyboard would still reach it.
  return <View role="main" style={[style, !focused && { display: 'none' }]} {...rest} />;
}
