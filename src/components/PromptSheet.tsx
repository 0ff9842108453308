import { useState, type ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { useSinglePress } from './useSinglePress';

interface PromptSheetProps {
  title: string;
  label: string;
  initialValue?: string;
  hint?: string;
  multiline?: boolean;
  maxLength?: number;
  submitLabel?: string;
  /** Returns what is wrong with the text, if anything. */
  validate: (text: string) => string | undefined;
  /** Gets valid text. The sheet stays open until its owner unmounts it. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

/** Asks for one piece of text. */
export function PromptSheet({
  title,
  initialValue = '',
  submitLabel = 'Save',
  validate,
  onSubmit,
  onClose,
  ...field
}: PromptSheetProps): ReactNode {
  const [text, setText] = useState(initialValue);
  const [tried, setTried] = useState(false);
  const { press: submit } = useSinglePress(() => {
    setTried(true);
    return validate(text) ? undefined : onSubmit(text);
  });
  return (
    <Sheet
      title={title}
      dirty={text !== initialValue}
      onClose={onClose}
      footer={<Button label={submitLabel} variant="primary" onPress={submit} />}
    >
      <TextField
        {...field}
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={field.multiline ? undefined : submit}
        error={tried ? validate(text) : undefined}
      />
    </Sheet>
  );
}
