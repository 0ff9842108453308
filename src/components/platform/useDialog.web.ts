import { useLayoutEffect, useRef, useState, type Ref } from 'react';
import type { View } from 'react-native';

import { holdFocus } from './holdFocus.web';

/** Not a `<dialog>`: its top layer would cover toasts and silence live regions. */
export function useDialog(_label: string, requestClose: () => void): Ref<View> {
  const dialog = useRef<View & HTMLElement>(null);
  // Read while rendering, before the sheet takes the focus.
  const [opener] = useState(() => document.activeElement);
  useLayoutEffect(() => {
    if (dialog.current) return holdFocus(dialog.current, opener, requestClose);
  }, [opener, requestClose]);
  return dialog;
}
