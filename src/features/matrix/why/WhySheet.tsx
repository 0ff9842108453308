import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { standingOf } from '@/features/domain/standing';
import { useWords } from '@/features/vocabulary/useWords';
import { plural } from '@/utils/text';

import { startPass } from '../rating/pass';
import type { BoardSheetProps } from '../sheets';
import { standingLine } from './leadLine';
import { ReasonList } from './ReasonList';
import { reasonsFor } from './reasons';

export function WhySheet({ board, open, openOver, onClose }: BoardSheetProps): ReactNode {
  const words = useWords();
  const aside = board.evidence.filter(({ setAside }) => setAside).length;
  const toReview = !board.conclusion && standingOf(board).state === 'toReview';
  return (
    <Sheet title="Why this ranking?" onClose={onClose}>
      <Column gap="xs">
        <Text>{standingLine(board, words)}</Text>
        <Text variant="small" tone="muted">
          Fewest refutations ranks first, and support only breaks ties. A strong rating counts
          twice.
          {aside > 0 && ` Set aside, and not counted: ${plural(aside, words.piece, words.pieces)}.`}
        </Text>
      </Column>
      {toReview && (
        <Button
          label="Review the suggestions"
          onPress={() => open({ on: 'pass', pass: startPass(board) })}
        />
      )}
      {reasonsFor(board, words).map((group, index) => (
        <ReasonList key={index} group={group} onOpen={openOver} />
      ))}
    </Sheet>
  );
}
