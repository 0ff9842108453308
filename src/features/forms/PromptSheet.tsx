import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import type { TextRule } from '@/features/domain/limits';
import type { FormAddress } from '@/features/store/repository/unsavedForm';

import { FormSheet } from './FormSheet';
import { useForm } from './useForm';

const schema = z.object({ text: z.string() });

interface PromptSheetProps extends FormAddress {
  title: string;
  field: { label: string; rule: TextRule; hint?: string; placeholder?: string };
  saved?: string;
  submitLabel?: string;
  /** Gets valid text, and says whether it was saved. The sheet then closes. */
  onSave: (text: string) => boolean | Promise<boolean>;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** Asks for one text. Enter saves a title, and a text with a least length holds the button. */
export function PromptSheet({
  title,
  name,
  owner,
  field: { rule, ...field },
  saved = '',
  submitLabel = 'Save',
  onSave,
  onClose,
  children,
}: PromptSheetProps): ReactNode {
  const form = useForm({
    name,
    owner,
    schema,
    saved: { text: saved },
    rules: { text: rule },
    save: ({ text }) => onSave(text),
    onSaved: onClose,
  });
  const held = rule.min > 1 && !form.valid;
  return (
    <FormSheet
      title={title}
      form={form}
      onClose={onClose}
      footer={
        <Button label={submitLabel} variant="primary" disabled={held} onPress={form.submit} />
      }
    >
      {children}
      <TextField
        {...field}
        {...form.field('text')}
        autoFocus
        multiline
        onSubmitEditing={rule.min === 1 ? form.submit : undefined}
      />
    </FormSheet>
  );
}
