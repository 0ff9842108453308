import type { ReactNode } from 'react';

import { Button, type Action } from './Button';
import { BaseSheet, type BaseSheetProps } from './sheet/BaseSheet';
import { Column } from './Stack';
import { Text } from './Text';
import type { PressHandler } from './useSinglePress';

interface ConfirmSheetProps extends Omit<BaseSheetProps, 'header' | 'footer'> {
  message: string;
  confirmLabel: string;
  /** The sheet stays open until its owner unmounts it. */
  onConfirm: PressHandler;
  danger?: boolean;
  /** A gentler way to the same end, offered first. */
  alternative?: Action;
  cancelLabel?: string;
  confirmTestID?: string;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  danger,
  alternative,
  cancelLabel = 'Cancel',
  confirmTestID,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const safeVariant = alternative ? 'secondary' : 'primary';
  return (
    <BaseSheet {...sheet}>
      <Text tone="muted">{message}</Text>
      {children}
      <Column gap="sm">
        {alternative && <Button variant="primary" {...alternative} />}
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : safeVariant}
          onPress={onConfirm}
          testID={confirmTestID}
        />
        <Button label={cancelLabel} onPress={sheet.onClose} />
      </Column>
    </BaseSheet>
  );
}
