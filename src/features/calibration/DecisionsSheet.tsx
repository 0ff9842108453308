import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { ShowMore } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import type { Decision } from '@/features/domain/calibration';
import { OUTCOME_LABELS } from '@/features/vocabulary/labels';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'right', label: OUTCOME_LABELS.right },
  { value: 'wrong', label: OUTCOME_LABELS.wrong },
] as const;

function describeCall({ confidence, hit }: { confidence: number; hit?: boolean }): string {
  if (hit === undefined) return `${confidence}%, not settled`;
  return `${OUTCOME_LABELS[hit ? 'right' : 'wrong']} at ${confidence}%`;
}

function describeDecision(decision: Decision): string {
  const { leader, forecast } = decision.board;
  const first = forecast?.firstCall ? `\nFirst call: ${describeCall(forecast.firstCall)}` : '';
  return `${describeCall(decision)} · ${leader}${first}`;
}

interface DecisionsSheetProps {
  title: string;
  summary: string;
  /** The earliest first. */
  decisions: Decision[];
  onOpen: (boardId: string) => void;
  onClose: () => void;
}

/** The decisions behind one figure, the latest first. */
export function DecisionsSheet({
  title,
  summary,
  decisions,
  onOpen,
  onClose,
}: DecisionsSheetProps): ReactNode {
  const [filter, setFilter] = useState<(typeof FILTERS)[number]['value']>('all');
  const mixed = decisions.some(({ hit }) => hit) && decisions.some(({ hit }) => !hit);
  const matching = decisions.filter(({ hit }) => filter !== (hit ? 'wrong' : 'right')).reverse();
  const open = (id: string): void => {
    onClose();
    onOpen(id);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{summary}</Text>
      {mixed && <Segmented label="Outcome" options={FILTERS} value={filter} onChange={setFilter} />}
      <ShowMore items={matching}>
        {(shown) => (
          <View>
            {shown.map((decision) => (
              <ListRow
                key={decision.board.id}
                icon={decision.hit ? Check : X}
                label={decision.board.title}
                detail={describeDecision(decision)}
                onPress={() => open(decision.board.id)}
              />
            ))}
          </View>
        )}
      </ShowMore>
    </Sheet>
  );
}
