import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { kindWords } from '@/features/vocabulary/kindWords';
import { useWords } from '@/features/vocabulary/useWords';

import type { HypothesisSheetProps } from '../sheets';
import { Fact } from './Fact';

export function BiasSheet({ board, hypothesis, open, onClose }: HypothesisSheetProps): ReactNode {
  const words = useWords();
  const { id, title, falsifier } = hypothesis;
  return (
    <Sheet
      title="One-sided"
      onClose={onClose}
      footer={
        !board.conclusion && (
          <>
            {!falsifier && (
              <Button
                label="Set falsifier"
                onPress={() => open({ on: 'hypothesis', id, kind: 'setFalsifier' })}
              />
            )}
            <Button
              label={`Add ${words.evidence}`}
              variant="primary"
              onPress={() => open({ on: 'board', kind: 'addEvidence' })}
            />
          </>
        )
      }
    >
      <Text strong>{title}</Text>
      <Fact
        label="What it means"
        text={`Two or more ratings support this ${words.hypothesis} and none goes against it. It may be right, or you may have looked only where it would be confirmed.`}
      />
      <Fact
        label="What to look for"
        text={`${kindWords(board.kind).lookFor}. Check the source most likely to disagree with you. One rating against it clears the flag.`}
      />
      <Fact label={kindWords(board.kind).saidWrongIf} text={falsifier} />
    </Sheet>
  );
}
