import type { ReactNode } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { isActive } from '@/features/domain/board';
import { distinctName } from '@/features/domain/distinctName';
import { duplicateHypothesis, reinstate } from '@/features/domain/hypotheses';
import { TEXT_RULES } from '@/features/domain/limits';
import { editAtOnce } from '@/features/store/edits';
import { newId } from '@/utils/ids';

import type { HypothesisSheetKind, HypothesisSheetProps } from '../sheets';

export function HypothesisActions({
  board,
  hypothesis,
  open,
  onClose,
}: HypothesisSheetProps): ReactNode {
  const { id, title } = hypothesis;
  const leadTo = (kind: HypothesisSheetKind) => (): void => open({ on: 'hypothesis', id, kind });
  const bringBack = (): void => {
    onClose();
    void editAtOnce(board.id, (latest) => reinstate(latest, id));
  };
  // The copy opens in the editor, to be reworded as the other half.
  const duplicate = async (): Promise<void> => {
    const copyId = newId();
    const taken = board.hypotheses.map((each) => each.title);
    const name = distinctName(TEXT_RULES.hypothesisTitle, title, taken, (count) =>
      count > 1 ? ` (copy ${count})` : ' (copy)',
    );
    if (await editAtOnce(board.id, (latest) => duplicateHypothesis(latest, id, name, copyId))) {
      open({ on: 'hypothesis', id: copyId, kind: 'edit' });
    }
  };
  return (
    <ActionRow>
      <Button label="Edit" compact onPress={leadTo('edit')} />
      <Button label="Set falsifier" compact onPress={leadTo('setFalsifier')} />
      {isActive(hypothesis) ? (
        <Button label="Rule out" compact onPress={leadTo('ruleOut')} />
      ) : (
        <Button label="Reinstate" compact onPress={bringBack} />
      )}
      <Button label="Duplicate with ratings" compact onPress={duplicate} />
      <Button label="Delete" variant="danger" compact onPress={leadTo('delete')} />
    </ActionRow>
  );
}
