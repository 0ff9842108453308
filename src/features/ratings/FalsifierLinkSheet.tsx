import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { ShowMore } from '@/components/ShowMore';
import { Column } from '@/components/Stack';
import { Span, Text } from '@/components/Text';
import { space } from '@/components/theme';
import { setFalsifierLink } from '@/features/domain/falsifiers';
import type { Board, Evidence, Hypothesis } from '@/features/domain/schema';
import { editAtOnce } from '@/features/store/edits';
import { describeSource } from '@/features/vocabulary/describeSource';
import { kindWords } from '@/features/vocabulary/kindWords';
import { RATING_LABELS } from '@/features/vocabulary/labels';
import { useWords } from '@/features/vocabulary/useWords';
import { foldText } from '@/utils/text';
import { useToday } from '@/utils/useToday';

import { refute, refuteOffer } from './refuteOffer';

const SEARCHABLE_FROM = 12;

interface FalsifierLinkSheetProps {
  board: Board;
  hypothesis: Hypothesis;
  onClose: () => void;
}

/** Ticks the evidence that is a hypothesis's falsifier. Each tick is saved at once. */
export function FalsifierLinkSheet({
  board,
  hypothesis,
  onClose,
}: FalsifierLinkSheetProps): ReactNode {
  const words = useWords();
  const [query, setQuery] = useState('');
  const wanted = foldText(query).split(/\s+/);
  const found = board.evidence.filter(({ title, source = '' }) => {
    const text = foldText(`${title} ${source}`);
    return wanted.every((word) => text.includes(word));
  });
  return (
    <Sheet
      title="Which is the falsifier?"
      onClose={onClose}
      footer={<Button label="Done" variant="primary" onPress={onClose} />}
    >
      <Column gap="xxs">
        <Text strong>{hypothesis.title}</Text>
        {hypothesis.falsifier && (
          <Text variant="small">
            <Span tone="muted">{`${kindWords(board.kind).wrongIf}: `}</Span>
            {hypothesis.falsifier}
          </Text>
        )}
      </Column>
      {board.evidence.length >= SEARCHABLE_FROM && (
        <SearchField label={`Search ${words.allEvidence}`} onChangeText={setQuery} />
      )}
      {found.length === 0 && <Text tone="muted">Nothing matches. Try fewer words.</Text>}
      <View>
        <ShowMore items={found}>
          {(shown) =>
            shown.map((evidence) => <Link key={evidence.id} {...{ board, hypothesis, evidence }} />)
          }
        </ShowMore>
      </View>
    </Sheet>
  );
}

function Link({
  board,
  hypothesis,
  evidence,
}: Omit<FalsifierLinkSheetProps, 'onClose'> & { evidence: Evidence }): ReactNode {
  const source = describeSource(evidence, useToday());
  const cell = { hypothesisId: hypothesis.id, evidenceId: evidence.id };
  const linked = evidence.falsifiesHypothesisIds.includes(hypothesis.id);
  const offer = refuteOffer(board, cell);
  return (
    <>
      <Checkbox
        label={evidence.title}
        detail={[evidence.setAside && 'Set aside', source].filter(Boolean).join(' · ')}
        value={linked}
        onChange={(on) => editAtOnce(board.id, (latest) => setFalsifierLink(latest, cell, on))}
      />
      {linked && (
        <Column gap="xs" style={styles.offer}>
          <Text variant="small" tone="muted">
            {offer ?? `Current rating: ${RATING_LABELS.strongAgainst}.`}
          </Text>
          {offer && (
            <Button
              label={`Also rate ${RATING_LABELS.strongAgainst}`}
              compact
              onPress={() => editAtOnce(board.id, (latest) => refute(latest, cell))}
            />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { alignItems: 'flex-start', marginStart: 36, marginBottom: space.sm },
});
