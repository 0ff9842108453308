import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { MAX_HYPOTHESES } from '@/features/domain/limits';
import { useWords } from '@/features/vocabulary/useWords';

import { CellStrip } from './CellStrip';
import { ItemList } from './ItemList';
import { PartHeading } from './PartHeading';
import type { Proposal } from './proposal';
import type { OpenSheet } from './ReviewSheets';

interface HypothesisListProps {
  proposal: Proposal;
  /** Said in the heading, since the progress bar is often out of view. */
  suggesting: boolean;
  onOpen: (sheet: OpenSheet) => void;
}

export function HypothesisList({ proposal, suggesting, onOpen }: HypothesisListProps): ReactNode {
  const words = useWords();
  const { kind, hypotheses, evidence } = proposal;
  const isFull = hypotheses.length >= MAX_HYPOTHESES;
  return (
    <Column gap="sm">
      <PartHeading
        title={suggesting ? `${words.Hypotheses} · suggesting ratings…` : words.Hypotheses}
        action={{
          label: 'Add',
          accessibilityLabel: `Add ${words.hypothesis}`,
          icon: Plus,
          disabledReason: isFull ? `A board holds at most ${MAX_HYPOTHESES}` : undefined,
          onPress: () => onOpen({ on: 'add' }),
        }}
      />
      {hypotheses.length === 0 && (
        <Card>
          <Text tone="muted">
            Add each {kind === 'choice' ? 'option that you have' : 'explanation that could be true'}
            , here or on the board. It takes two to compare.
          </Text>
        </Card>
      )}
      <ItemList
        items={hypotheses}
        itemTestID="proposed-hypothesis"
        onMenu={(id) => onOpen({ on: 'menu', axis: 'hypotheses', id })}
        heading={({ title }) => <Text strong>{title}</Text>}
        body={(hypothesis) => (
          <CellStrip
            hypothesis={hypothesis}
            evidence={evidence}
            onOpen={(evidenceId) => onOpen({ on: 'cell', hypothesisId: hypothesis.id, evidenceId })}
          />
        )}
      />
    </Column>
  );
}
