import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { isActive } from '@/features/domain/board';
import { deleteEvidence, setEvidenceAside } from '@/features/domain/evidence';
import { deleteHypothesis } from '@/features/domain/hypotheses';
import { editAtOnce } from '@/features/store/edits';
import { useWords } from '@/features/vocabulary/useWords';

import type { EvidenceSheetProps, HypothesisSheetProps } from '../sheets';
import { evidenceLosses, hypothesisLosses } from './losses';

export function DeleteHypothesisSheet({
  board,
  hypothesis,
  open,
  onClose,
}: HypothesisSheetProps): ReactNode {
  const { id } = hypothesis;
  const ruleOut = isActive(hypothesis)
    ? { label: 'Rule out instead', onPress: () => open({ on: 'hypothesis', id, kind: 'ruleOut' }) }
    : undefined;
  return (
    <ConfirmSheet
      title={`Delete this ${useWords().hypothesis}?`}
      message={hypothesisLosses(board, hypothesis)}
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
  const setAside = (): Promise<boolean> => {
    onClose();
    return editAtOnce(board.id, (latest) => setEvidenceAside(latest, evidence.id, true));
  };
  return (
    <ConfirmSheet
      title={`Delete this ${useWords().evidence}?`}
      message={evidenceLosses(board, evidence)}
      confirmLabel="Delete"
      danger
      alternative={
        evidence.setAside ? undefined : { label: 'Set aside instead', onPress: setAside }
      }
      onConfirm={() => {
        onClose();
        return editAtOnce(board.id, (latest) => deleteEvidence(latest, evidence.id));
      }}
      onClose={onClose}
    />
  );
}
