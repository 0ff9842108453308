import { useState, type ReactNode } from 'react';

import type { TextKeeper } from '@/utils/text';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { useSinglePress } from './useSinglePress';

interface PromptSheetProps {
  title: string;
  label: string;
  initialValue?: string;
  keeper?: TextKeeper;
  hint?: string;
  placeholder?: string;
  multiline?: boolean;
  /** Holds the button until the text is valid. */
  minLength?: number;
  maxLength?: number;
  submitLabel?: string;
  /** Returns what is wrong with the text, if anything. */
  validate: (text: string) => string | undefined;
  /** Gets valid text, and gives `false` if it wasn't saved. The owner closes the sheet. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** Asks for one piece of text. */
export function PromptSheet({
  title,
  initialValue = '',
  keeper,
  submitLabel = 'Save',
  validate,
  onSubmit,
  onClose,
  children,
  ...field
}: PromptSheetProps): ReactNode {
  const [text, setText] = useState(() => keeper?.read() ?? initialValue);
  const [tried, setTried] = useState(false);
  const { press: submit } = useSinglePress(async () => {
    setTried(true);
    if (!validate(text) && (await onSubmit(text)) !== false) keeper?.discard();
  });
  const gated = field.minLength !== undefined && validate(text) !== undefined;
  const change = (next: string): void => {
    setText(next);
    keeper?.keep(next);
  };
  const close = (): void => {
    keeper?.discard();
    onClose();
  };
  return (
    <Sheet
      title={title}
      dirty={text !== initialValue}
      onClose={close}
      footer={<Button label={submitLabel} variant="primary" disabled={gated} onPress={submit} />}
    >
      {children}
      <TextField
        {...field}
        autoFocus
        value={text}
        onChangeText={change}
        onSubmitEditing={field.multiline ? undefined : submit}
        error={tried ? validate(text) : undefined}
      />
    </Sheet>
  );
}
