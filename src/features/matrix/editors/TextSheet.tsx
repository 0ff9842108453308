import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useSinglePress } from '@/components/useSinglePress';
import { textProblem, type TextRule } from '@/features/journal/limits';

import { RuledField } from './RuledField';
import { useSheetForm } from './useSheetForm';

const formSchema = z.object({ text: z.string() });

interface TextSheetProps {
  title: string;
  draftName: string;
  field: { label: string; rule: TextRule; hint?: string; placeholder?: string };
  initial: string | undefined;
  submitLabel?: string;
  onSave: (text: string) => Promise<boolean>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for one text and keeps it as a draft. A minimum length holds the button until it is met. */
export function TextSheet({
  title,
  draftName,
  field,
  initial,
  submitLabel,
  onSave,
  onClose,
  children,
}: TextSheetProps): ReactNode {
  const form = useSheetForm(draftName, formSchema, { text: initial ?? '' }, onClose);
  const { text } = form.values;
  const problem = textProblem(field.rule, text);
  const gated = field.rule.min > 1;
  const { press: save } = useSinglePress(() => form.submit([problem], () => onSave(text)));
  return (
    <Sheet
      title={title}
      {...form.sheet}
      footer={
        <Button
          label={submitLabel ?? 'Save'}
          variant="primary"
          disabled={gated && problem !== undefined}
          onPress={save}
        />
      }
    >
      {children}
      <RuledField
        {...field}
        autoFocus
        minLength={gated ? field.rule.min : undefined}
        tried={form.tried}
        value={text}
        onChangeText={(next) => form.change({ text: next })}
        onSubmitEditing={field.rule.min === 1 ? save : undefined}
      />
    </Sheet>
  );
}
