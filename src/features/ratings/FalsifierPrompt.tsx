import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { editHypothesis } from '@/features/domain/hypotheses';
import { TEXT_RULES } from '@/features/domain/limits';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { PromptSheet } from '@/features/forms/PromptSheet';
import { editAtOnce } from '@/features/store/edits';
import { kindWords } from '@/features/vocabulary/kindWords';

interface FalsifierPromptProps {
  board: Board;
  hypothesis: Hypothesis;
  onClose: () => void;
}

export function FalsifierPrompt({ board, hypothesis, onClose }: FalsifierPromptProps): ReactNode {
  const { id, title } = hypothesis;
  return (
    <PromptSheet
      title="Set falsifier"
      name="falsifier"
      owner={{ board: board.id, parts: [id] }}
      field={{
        label: 'Falsifier',
        rule: TEXT_RULES.note,
        placeholder: kindWords(board.kind).falsifierPrompt,
        hint: 'Something that you could come to see, best decided before you look.',
      }}
      saved={hypothesis.falsifier}
      onSave={(falsifier) =>
        editAtOnce(board.id, (latest) => editHypothesis(latest, id, { falsifier }))
      }
      onClose={onClose}
    >
      <Text strong>{title}</Text>
    </PromptSheet>
  );
}
