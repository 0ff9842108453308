import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import type { Theme } from '../theme';

/** Prepares what lies outside React's views. */
export function useWindowSetup({ colors: { background } }: Theme): void {
  useEffect(() => void setBackgroundColorAsync(background), [background]);
}
