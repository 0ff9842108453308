import Ban from 'lucide-react-native/icons/ban';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { falsifierState, isActive } from '@/features/domain/board';
import { reinstate } from '@/features/domain/hypotheses';
import { editAtOnce } from '@/features/store/edits';
import { FALSIFIER_LABELS } from '@/features/vocabulary/labels';

import type { HypothesisSheetKind, HypothesisSheetProps } from '../sheets';
import { Fact } from './Fact';

/** A row's menu, under what was written about it. */
export function HypothesisDetails({
  board,
  hypothesis,
  open,
  onClose,
}: HypothesisSheetProps): ReactNode {
  const { id, title, notes, falsifier, steelMan } = hypothesis;
  const leadsTo = (kind: HypothesisSheetKind): { onPress: () => void; trailing: null } => ({
    onPress: () => open({ on: 'hypothesis', id, kind }),
    trailing: null,
  });
  const bringBack = (): void => {
    onClose();
    void editAtOnce(board.id, (latest) => reinstate(latest, id));
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Fact label="Notes" text={notes} />
      <Fact label={FALSIFIER_LABELS[falsifierState(board, hypothesis)]} text={falsifier} />
      <Fact label="The strongest case for it" text={steelMan} />
      {board.conclusion ? (
        <Fact label="Read-only" text="This board has been concluded." />
      ) : (
        <View>
          <ListRow label="Edit" icon={Pencil} {...leadsTo('edit')} />
          <ListRow label="Set falsifier" icon={Crosshair} {...leadsTo('setFalsifier')} />
          {isActive(hypothesis) ? (
            <ListRow label="Rule out" icon={Ban} {...leadsTo('ruleOut')} />
          ) : (
            <ListRow label="Reinstate" icon={RotateCcw} trailing={null} onPress={bringBack} />
          )}
          <ListRow label="Delete" icon={Trash} danger {...leadsTo('delete')} />
        </View>
      )}
    </Sheet>
  );
}
