import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { PromptSheet } from '@/components/PromptSheet';
import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import { textKeeper } from '@/features/store/textKeeper';
import { useWords } from '@/features/vocabulary/useWords';
import { cleanText } from '@/utils/text';

import { rate, reword, type Axis, type Proposal } from './proposal';
import { RatingSheet } from './RatingSheet';

export type OpenSheet =
  | { kind: 'edit'; axis: Axis; index: number }
  | { kind: 'rate'; row: number; column: number }
  | { kind: 'discard' };

interface ReviewSheetsProps {
  sheet: OpenSheet;
  proposal: Proposal;
  onEdit: (proposal: Proposal) => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function ReviewSheets({
  sheet,
  proposal,
  onEdit,
  onDiscard,
  onClose,
}: ReviewSheetsProps): ReactNode {
  const words = useWords();
  function finish(next: Proposal): void {
    onEdit(next);
    onClose();
  }

  if (sheet.kind === 'discard') {
    return (
      <ConfirmSheet
        title="Discard this draft?"
        message="Your changes to it will be lost. Your description is kept."
        confirmLabel="Discard"
        danger
        onConfirm={onDiscard}
        onClose={onClose}
      />
    );
  }
  if (sheet.kind === 'rate') {
    const { row, column } = sheet;
    return (
      <RatingSheet
        hypothesis={proposal.hypotheses[row]?.title ?? ''}
        evidence={proposal.evidence[column]?.title ?? ''}
        current={proposal.hypotheses[row]?.cells[column]?.value}
        onRate={(value) => finish(rate(proposal, row, column, value))}
        onClose={onClose}
      />
    );
  }
  const { axis, index } = sheet;
  const [word, rule] =
    axis === 'hypotheses'
      ? [words.hypothesis, TEXT_RULES.hypothesisTitle]
      : [words.evidence, TEXT_RULES.evidenceTitle];
  return (
    <PromptSheet
      title={`Edit ${word}`}
      label="Title"
      multiline
      keeper={textKeeper(`proposal-${axis}-${index}`, proposal[axis][index]?.title ?? '')}
      initialValue={proposal[axis][index]?.title}
      maxLength={rule.max}
      validate={(text) => textProblem(rule, text)}
      onSubmit={(text) =>
        finish(reword(proposal, axis, index, cleanText(text).replace(/\s+/g, ' ')))
      }
      onClose={onClose}
    />
  );
}
