import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { columnOf, falsifyingEvidence } from '@/features/domain/board';
import { falsifierState } from '@/features/domain/falsifiers';
import { FalsifierActions } from '@/features/ratings/FalsifierActions';
import { describeFalsifier } from '@/features/vocabulary/describeFalsifier';
import { kindWords } from '@/features/vocabulary/kindWords';
import { useWords } from '@/features/vocabulary/useWords';

import type { HypothesisSheetProps } from '../sheets';
import { Fact } from './Fact';

/** What would prove a hypothesis wrong, and whether it has appeared. */
export function FalsifierSheet({
  board,
  hypothesis,
  openOver,
  onClose,
}: HypothesisSheetProps): ReactNode {
  const words = useWords();
  const { id, title, falsifier } = hypothesis;
  const linked = falsifyingEvidence(board, id);
  return (
    <Sheet title={describeFalsifier(falsifierState(board, hypothesis))} onClose={onClose}>
      <Text strong>{title}</Text>
      <Fact label={kindWords(board.kind).saidWrongIf} text={falsifier} />
      {linked.map((item) => (
        <ListRow
          key={item.id}
          label={item.title}
          detail={`${words.Evidence} ${columnOf(board, item.id) + 1}, linked as the falsifier${item.setAside ? ' and set aside' : ''}`}
          onPress={() => openOver({ on: 'evidence', id: item.id, kind: 'details' })}
        />
      ))}
      {linked.length === 0 && !board.conclusion && (
        <Text variant="small" tone="muted">
          {falsifier
            ? `If it has appeared, add it as ${words.aPiece} and link it here.`
            : kindWords(board.kind).falsifierPrompt}
        </Text>
      )}
      <FalsifierActions board={board} hypothesis={hypothesis} />
    </Sheet>
  );
}
