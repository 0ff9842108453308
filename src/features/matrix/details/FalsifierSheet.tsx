import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { columnOf, falsifierState, falsifyingEvidence } from '@/features/domain/board';
import { FALSIFIER_LABELS } from '@/features/vocabulary/labels';
import { useWords } from '@/features/vocabulary/useWords';

import type { HypothesisSheetProps } from '../sheets';
import { Fact } from './Fact';

/** What would prove a hypothesis wrong, and whether it has appeared. */
export function FalsifierSheet({
  board,
  hypothesis,
  open,
  onClose,
}: HypothesisSheetProps): ReactNode {
  const words = useWords();
  const { id, title, falsifier } = hypothesis;
  const linked = falsifyingEvidence(board, id);
  return (
    <Sheet
      title={FALSIFIER_LABELS[falsifierState(board, hypothesis)]}
      onClose={onClose}
      footer={
        !board.conclusion && (
          <Button
            label={falsifier ? 'Edit falsifier' : 'Set falsifier'}
            onPress={() => open({ on: 'hypothesis', id, kind: 'setFalsifier' })}
          />
        )
      }
    >
      <Text strong>{title}</Text>
      <Fact label="You said that this would prove it wrong" text={falsifier} />
      {linked.map((item) => (
        <ListRow
          key={item.id}
          label={item.title}
          detail={`${words.Evidence} ${columnOf(board, item.id) + 1}, linked as the falsifier`}
          onPress={() => open({ on: 'evidence', id: item.id, kind: 'details' })}
        />
      ))}
      {linked.length === 0 && !board.conclusion && (
        <Text variant="small" tone="muted">
          {`If it appears, add it as ${words.aPiece}, then edit that and tick this ${words.hypothesis}.`}
        </Text>
      )}
    </Sheet>
  );
}
