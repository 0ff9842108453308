import type { ReactNode } from 'react';

import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { falsifyingEvidence, isActive } from '@/features/domain/board';
import { falsifierState } from '@/features/domain/falsifiers';
import { tallyOf } from '@/features/domain/scores';
import { describeFalsifier } from '@/features/vocabulary/describeFalsifier';
import { describeScores } from '@/features/vocabulary/describeScores';

import type { HypothesisSheetProps } from '../sheets';
import { ReasonList } from '../why/ReasonList';
import { caseFor } from './caseFor';
import { Fact } from './Fact';
import { HypothesisActions } from './HypothesisActions';

/** A hypothesis's own page: what was written about it, its menu, and all that bears on it. */
export function HypothesisDetails(props: HypothesisSheetProps): ReactNode {
  const { board, hypothesis, openOver, onClose } = props;
  const { id, title, notes, falsifier, steelMan } = hypothesis;
  const scores = describeScores(tallyOf(board, hypothesis));
  const linked = falsifyingEvidence(board, id).map((evidence) => evidence.title);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="small" tone="muted">
        {isActive(hypothesis) ? scores : `Ruled out · ${scores}`}
      </Text>
      <Fact label="Notes" text={notes} />
      <Fact
        label={describeFalsifier(falsifierState(board, hypothesis))}
        text={falsifier ?? linked.join('\n')}
      />
      <Fact label="The strongest case for it" text={steelMan} />
      {board.conclusion ? (
        <Fact label="Read-only" text="This board has been concluded." />
      ) : (
        <HypothesisActions {...props} />
      )}
      {caseFor(board, hypothesis).map((group) => (
        <ReasonList key={group.title} group={group} onOpen={openOver} />
      ))}
    </Sheet>
  );
}
