import './web.css';

import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { useTheme } from '../theme';
import { ToastHost } from '../ToastHost';
import { handleControlKeys } from './controlKeys';
import type { ChildrenProps } from './types';

export function Shell({ children }: ChildrenProps): ReactNode {
  const { scheme, colors } = useTheme();

  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.setProperty('color-scheme', scheme);
    Object.entries(colors).forEach(([name, color]) => style.setProperty(`--${name}`, color));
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
