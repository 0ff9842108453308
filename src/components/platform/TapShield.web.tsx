import { useEffect, type MouseEvent, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { noteTap, useShieldedArea } from './lastTap';
import type { ChildrenProps } from './types';

function onPointerUp({ target, clientX, clientY }: PointerEvent): void {
  if (target instanceof Element && !target.matches('.tap-shield')) noteTap(clientX, clientY);
}

function keepFocus(event: MouseEvent): void {
  event.preventDefault();
}

export function TapShield({ children }: ChildrenProps): ReactNode {
  const area = useShieldedArea();

  useEffect(() => {
    document.addEventListener('pointerup', onPointerUp, true);
    return () => document.removeEventListener('pointerup', onPointerUp, true);
  }, []);

  return (
    <>
      {children}
      {area &&
        createPortal(
          <div aria-hidden className="tap-shield" style={area} onMouseDown={keepFocus} />,
          document.body,
        )}
    </>
  );
}
