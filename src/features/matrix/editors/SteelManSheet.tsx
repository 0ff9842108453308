import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { ruleOut } from '@/features/domain/hypotheses';
import { TEXT_RULES } from '@/features/domain/limits';
import { PromptSheet } from '@/features/forms/PromptSheet';
import { editAtOnce } from '@/features/store/edits';

import type { HypothesisSheetProps } from '../sheets';

const FIELD = {
  label: 'The strongest case for it',
  rule: TEXT_RULES.argument,
  placeholder: 'What would its ablest defender say?',
};

export function SteelManSheet({ board, hypothesis, onClose }: HypothesisSheetProps): ReactNode {
  const { id, title, steelMan } = hypothesis;
  return (
    <PromptSheet
      title="Before you rule it out"
      name="steel-man"
      owner={{ board: board.id, parts: [id] }}
      field={FIELD}
      saved={steelMan}
      submitLabel="Confirm"
      onSave={(text) => editAtOnce(board.id, (latest, now) => ruleOut(latest, id, text, now))}
      onClose={onClose}
    >
      <Text strong>{title}</Text>
      <Text tone="muted">
        Steel-man it: make its case as well as you can. It keeps its ratings, and you can reinstate
        it later.
      </Text>
    </PromptSheet>
  );
}
