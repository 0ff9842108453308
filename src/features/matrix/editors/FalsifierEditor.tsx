import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { editHypothesis } from '@/features/domain/hypotheses';
import { TEXT_RULES } from '@/features/domain/limits';
import { editAtOnce } from '@/features/store/edits';

import type { HypothesisSheetProps } from '../sheets';
import { TextSheet } from './TextSheet';

export const FALSIFIER_FIELD = {
  label: 'Falsifier',
  rule: TEXT_RULES.note,
  placeholder: 'What would prove it wrong?',
  hint: "Decide before you look. You'll be reminded of it when you conclude.",
};

export function FalsifierEditor({ board, hypothesis, onClose }: HypothesisSheetProps): ReactNode {
  const { id, title } = hypothesis;
  return (
    <TextSheet
      title="Set falsifier"
      draftName={`falsifier:${board.id}:${id}`}
      field={FALSIFIER_FIELD}
      initial={hypothesis.falsifier}
      onSave={(falsifier) =>
        editAtOnce(board.id, (latest) => editHypothesis(latest, id, { falsifier }))
      }
      onClose={onClose}
    >
      <Text strong>{title}</Text>
    </TextSheet>
  );
}
