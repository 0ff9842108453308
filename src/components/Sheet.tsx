import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { BaseSheet, type BaseSheetProps } from './sheet/BaseSheet';

interface SheetProps extends BaseSheetProps {
  /** Holds unsaved text: Close, a tap outside, Escape and Back ask first, and a swipe does nothing. */
  dirty?: boolean;
}

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({ dirty, onClose, ...rest }: SheetProps): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <BaseSheet
        swipeToClose={!dirty}
        onClose={dirty ? () => setAsking(true) : onClose}
        {...rest}
      />
      {asking && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered here has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          danger
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
