import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { TEXT_RULES } from '@/features/domain/limits';
import { PromptSheet } from '@/features/forms/PromptSheet';
import { saveAsTemplate } from '@/features/store/templates';
import { useWords } from '@/features/vocabulary/useWords';

import type { BoardSheetProps } from '../sheets';

const FIELD = { label: 'Template name', rule: TEXT_RULES.templateName };

export function TemplateSheet({ board, onClose }: BoardSheetProps): ReactNode {
  const words = useWords();
  const save = async (name: string): Promise<boolean> => {
    const saved = await saveAsTemplate(board, name);
    if (saved) showToast('Template saved');
    return saved;
  };
  return (
    <PromptSheet
      title="Save as template"
      name="template"
      owner={{ board: board.id }}
      field={FIELD}
      saved={board.title}
      onSave={save}
      onClose={onClose}
    >
      <Text tone="muted">
        {`A template keeps the titles and falsifiers of the ${words.hypotheses}, ready for a new board.`}
      </Text>
    </PromptSheet>
  );
}
