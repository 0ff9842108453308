import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { isActive } from '@/features/domain/board';
import { deleteEvidence } from '@/features/domain/evidence';
import { deleteHypothesis } from '@/features/domain/hypotheses';
import { editAtOnce } from '@/features/store/edits';
import { useWords } from '@/features/vocabulary/useWords';
import { quoted } from '@/utils/text';

import type { EvidenceSheetProps, HypothesisSheetProps } from '../sheets';

export function DeleteHypothesisSheet({
  board,
  hypothesis,
  open,
  onClose,
}: HypothesisSheetProps): ReactNode {
  const { id, title } = hypothesis;
  const ruleOut = isActive(hypothesis)
    ? { label: 'Rule out instead', onPress: () => open({ on: 'hypothesis', id, kind: 'ruleOut' }) }
    : undefined;
  return (
    <ConfirmSheet
      title={`Delete this ${useWords().hypothesis}?`}
      message={`${quoted(title)} and its ratings will leave the board. A ruled-out row stays on record, with your reasoning.`}
      confirmLabel="Delete"
      danger
      alternative={ruleOut}
      onConfirm={() => {
        onClose();
        return editAtOnce(board.id, (latest) => deleteHypothesis(latest, id));
      }}
      onClose={onClose}
    />
  );
}

export function DeleteEvidenceSheet({ board, evidence, onClose }: EvidenceSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title={`Delete this ${useWords().evidence}?`}
      message={`${quoted(evidence.title)} and its ratings will leave the board.`}
      confirmLabel="Delete"
      danger
      onConfirm={() => {
        onClose();
        return editAtOnce(board.id, (latest) => deleteEvidence(latest, evidence.id));
      }}
      onClose={onClose}
    />
  );
}
