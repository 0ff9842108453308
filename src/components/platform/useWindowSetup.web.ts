import './web.css';
import './backClosesSheets.web';

import { useLayoutEffect } from 'react';

import { PRESSED_OPACITY, radius, size, type Theme } from '../theme';
import { handleControlKeys } from './controlKeys.web';

document.addEventListener('keydown', handleControlKeys);

/** Hands the theme to the style sheets. */
export function useWindowSetup({ scheme, colors }: Theme): void {
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.setProperty('color-scheme', scheme);
    style.setProperty('--pressed', String(PRESSED_OPACITY));
    style.setProperty('--radius-sm', `${radius.sm}px`);
    style.setProperty('--size-target', `${size.target}px`);
    Object.entries(colors).forEach(([name, color]) => style.setProperty(`--${name}`, color));
  }, [scheme, colors]);
}
