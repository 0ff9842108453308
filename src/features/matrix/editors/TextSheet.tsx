import type { ReactNode } from 'react';

import { PromptSheet } from '@/components/PromptSheet';
import { checksFor, type TextRule } from '@/features/domain/limits';
import { textKeeper } from '@/features/store/textKeeper';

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

/** A prompt for one of the journal's texts, which closes once that is saved. */
export function TextSheet({
  draftName,
  field: { rule, ...field },
  initial = '',
  onSave,
  ...sheet
}: TextSheetProps): ReactNode {
  const save = async (text: string): Promise<boolean> => {
    const saved = await onSave(text);
    if (saved) sheet.onClose();
    return saved;
  };
  return (
    <PromptSheet
      {...sheet}
      {...field}
      {...checksFor(rule)}
      initialValue={initial}
      keeper={textKeeper(draftName, initial)}
      multiline={rule.min !== 1}
      minLength={rule.min > 1 ? rule.min : undefined}
      onSubmit={save}
    />
  );
}
