import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';

import { FormNotice } from './FormNotice';
import type { Form } from './useForm';

interface FormSheetProps<Values> {
  title: string;
  form: Form<Values>;
  onClose: () => void;
  /** Takes the place of the Save button. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** A form in a sheet. Closing it with unsaved text asks, and then discards that text. */
export function FormSheet<Values>({
  form,
  onClose,
  footer,
  children,
  ...sheet
}: FormSheetProps<Values>): ReactNode {
  const close = (): void => {
    form.discard();
    onClose();
  };
  // In a long form, the field with the error may be out of sight.
  const reason = form.tried && !form.valid ? 'Correct the marked field to save.' : undefined;
  return (
    <Sheet
      {...sheet}
      dirty={form.dirty}
      onClose={close}
      onLeave={onClose}
      footer={
        footer ?? (
          <Button label="Save" variant="primary" disabledReason={reason} onPress={form.submit} />
        )
      }
    >
      <FormNotice form={form} />
      {children}
    </Sheet>
  );
}
