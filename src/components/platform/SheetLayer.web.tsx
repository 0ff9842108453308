import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { holdFocus } from './holdFocus';
import type { SheetLayerProps } from './types';

/** With a mouse, dragging the content selects text. */
export const DRAG_BY_CONTENT: boolean = false;

/** Not a `<dialog>`: its top layer would cover toasts and silence live regions. */
export function SheetLayer({
  label,
  onRequestClose,
  children,
  testID,
}: SheetLayerProps): ReactNode {
  const dialog = useRef<HTMLDivElement>(null);
  // Read while rendering, before a field in the sheet takes the focus.
  const [opener] = useState(() => document.activeElement);
  const requestClose = useEffectEvent(onRequestClose);

  useLayoutEffect(() => {
    if (dialog.current) return holdFocus(dialog.current, opener, () => requestClose());
  }, [opener]);

  return createPortal(
    <div
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      data-testid={testID}
      className="sheet"
    >
      {children}
    </div>,
    document.body,
  );
}
