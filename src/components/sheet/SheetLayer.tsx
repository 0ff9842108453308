import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-teleport';

import { useDialog } from '../platform/useDialog';
import { addOpenSheet, useOpenSheets } from './openSheets';

interface SheetLayerProps {
  label: string;
  /** Escape, Back or the screen reader's way out. It must not change, since it names the sheet. */
  requestClose: () => void;
  children: ReactNode;
  testID?: string;
}

/**
 * Renders its children in place and shows them over the app. A native modal would hide toasts, and
 * iOS cannot swap one for another in a single step.
 */
export function SheetLayer({ label, requestClose, ...rest }: SheetLayerProps): ReactNode {
  useLayoutEffect(() => addOpenSheet(requestClose), [requestClose]);
  const covered = useOpenSheets((open) => open.slice(0, -1).includes(requestClose));
  const dialog = useDialog(label, requestClose);
  return (
    <Portal hostName="root">
      <View
        ref={dialog}
        role="dialog"
        aria-label={label}
        aria-hidden={covered}
        aria-modal={!covered}
        // Unlike `aria-modal`, this reaches the native view.
        accessibilityViewIsModal={!covered}
        collapsable={false}
        onAccessibilityEscape={requestClose}
        style={styles.layer}
        {...rest}
      />
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'auto' },
});
