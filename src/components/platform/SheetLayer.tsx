import { useEffect, useEffectEvent, useId, useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { removeLayer, showLayer } from './sheetLayers';
import type { SheetLayerProps } from './types';

export const DRAG_BY_CONTENT: boolean = true;

/**
 * Draws its children in the `Shell`, above the navigator, where a route's own contexts do not
 * reach. A native modal would hide toasts, and iOS cannot swap one for another in a single step.
 */
export function SheetLayer({
  label,
  onRequestClose,
  children,
  testID,
}: SheetLayerProps): ReactNode {
  const id = useId();

  useLayoutEffect(() => {
    showLayer(
      id,
      <View
        role="dialog"
        // Unlike `aria-modal`, this reaches the native view, and keeps it from being flattened.
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        testID={testID}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>,
    );
  }, [id, label, onRequestClose, children, testID]);

  useLayoutEffect(() => {
    // A keyboard left open by the screen beneath would cover the sheet.
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id]);

  const requestClose = useEffectEvent(onRequestClose);
  const announceOpening = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(label));
  useEffect(() => {
    announceOpening();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => back.remove();
  }, []);

  return null;
}
