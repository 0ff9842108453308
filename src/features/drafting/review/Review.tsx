import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { announce } from '@/components/platform/announce';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Span, Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import { useWords } from '@/features/vocabulary/useWords';

import { CellStrip } from './CellStrip';
import { ItemRow } from './ItemRow';
import { clearSuggestions, remove, type Axis, type Proposal } from './proposal';
import { ReviewSheets, type OpenSheet } from './ReviewSheets';

const GUESSES =
  'Dashed ratings are the model’s guesses, and may be no better than chance. They stay marked until you confirm them.';

interface ReviewProps {
  proposal: Proposal;
  onChange: (proposal: Proposal) => void;
  onCreate: (proposal: Proposal) => Promise<void>;
  onDiscard: () => void;
}

export function Review({ proposal, onChange, onCreate, onDiscard }: ReviewProps): ReactNode {
  const words = useWords();
  const [sheet, setSheet] = useState<OpenSheet>();
  const [earlier, setEarlier] = useState<Proposal[]>([]);
  const { title, hypotheses, evidence, edited } = proposal;
  const titleProblem = textProblem(TEXT_RULES.boardTitle, title);
  const hasSuggestions = hypotheses.some(({ cells }) => cells.some((cell) => cell?.suggested));

  function edit(next: Proposal): void {
    if (next === proposal) return;
    setEarlier([...earlier, proposal]);
    onChange({ ...next, edited: true });
  }

  function undo(): void {
    onChange({ ...proposal, ...earlier.at(-1), title, edited });
    setEarlier(earlier.slice(0, -1));
  }

  const rowActions = (axis: Axis, index: number): { onEdit: () => void; onDelete: () => void } => ({
    onEdit: () => setSheet({ kind: 'edit', axis, index }),
    onDelete() {
      edit(remove(proposal, axis, index));
      announce('Deleted');
    },
  });

  return (
    <Screen
      title="Review the draft"
      actions={
        <IconButton icon={Undo} label="Undo" disabled={earlier.length === 0} onPress={undo} />
      }
      footer={
        <>
          <Button
            label="Try again"
            onPress={() => (edited ? setSheet({ kind: 'discard' }) : onDiscard())}
          />
          <Button
            label="Create board"
            variant="primary"
            disabledReason={titleProblem && 'Fix the title first'}
            onPress={() => onCreate(proposal)}
          />
        </>
      }
    >
      <TextField
        label="Board title"
        maxLength={TEXT_RULES.boardTitle.max}
        value={title}
        onChangeText={(next) => onChange({ ...proposal, title: next, edited: true })}
        error={titleProblem}
      />
      {evidence.length > 0 && (
        <Section title={words.AllEvidence}>
          {evidence.map((each, index) => (
            <ItemRow
              key={index}
              name={`${words.evidence} ${index + 1}: ${each.title}`}
              {...rowActions('evidence', index)}
            >
              <Text>
                <Span tone="muted" strong>{`${index + 1}  `}</Span>
                {each.title}
              </Text>
              {each.author === 'model' && <Badge tone="accent" label="Not your words: check it" />}
            </ItemRow>
          ))}
        </Section>
      )}
      {hasSuggestions && (
        <Notice
          icon={Sparkles}
          message={GUESSES}
          action={{
            label: 'Clear suggested ratings',
            onPress: () => edit(clearSuggestions(proposal)),
          }}
        />
      )}
      {hypotheses.length > 0 && (
        <Section title={words.Hypotheses}>
          {hypotheses.map((each, row) => (
            <View key={row} testID="proposed-hypothesis">
              <ItemRow
                name={`${words.hypothesis}: ${each.title}`}
                {...rowActions('hypotheses', row)}
              >
                <Text strong>{each.title}</Text>
              </ItemRow>
              <CellStrip
                hypothesis={each}
                evidence={evidence}
                onOpen={(column) => setSheet({ kind: 'rate', row, column })}
              />
            </View>
          ))}
        </Section>
      )}
      {sheet && (
        <ReviewSheets
          sheet={sheet}
          proposal={proposal}
          onEdit={edit}
          onDiscard={onDiscard}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
