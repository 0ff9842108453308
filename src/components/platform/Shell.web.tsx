import './web.css';

import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { PRESSED_OPACITY, radius, size, space, useTheme } from '../theme';
import { ToastHost } from '../ToastHost';
import { handleControlKeys } from './controlKeys';
import type { ChildrenProps } from './types';

export function Shell({ children }: ChildrenProps): ReactNode {
  const { scheme, colors } = useTheme();

  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.setProperty('color-scheme', scheme);
    style.setProperty('--pressed', String(PRESSED_OPACITY));
    Object.entries(colors).forEach(([name, color]) => style.setProperty(`--${name}`, color));
    for (const [kind, lengths] of Object.entries({ radius, size, space })) {
      Object.entries(lengths).forEach(([name, px]) =>
        style.setProperty(`--${kind}-${name}`, `${px}px`),
      );
    }
  }, [scheme, colors]);

  useEffect(() => {
    document.addEventListener('keydown', handleControlKeys);
    return () => document.removeEventListener('keydown', handleControlKeys);
  }, []);

  return (
    <>
      {children}
      {createPortal(
        <div role="status" className="toasts">
          <ToastHost />
        </div>,
        document.body,
      )}
    </>
  );
}
