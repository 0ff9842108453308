import { useState, type ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Column } from '@/components/Stack';
import { Span, Text } from '@/components/Text';
import { useWords } from '@/features/vocabulary/useWords';

import type { Sentence } from '../pipeline/sentences';
import { ItemList } from './ItemList';
import { PartHeading } from './PartHeading';
import { evidenceOf, type ProposedEvidence } from './proposal';

const BADGES: Partial<Record<ProposedEvidence['origin'], string>> = {
  check: 'From the model, not a known fact',
  fragment: 'Part of a sentence: check its meaning',
};

interface EvidenceListProps {
  evidence: ProposedEvidence[];
  sentences: Sentence[];
  onMenu: (id: string) => void;
}

/** The evidence that the paragraph doesn't show, and on request all of it, to edit. */
export function EvidenceList({ evidence, sentences, onMenu }: EvidenceListProps): ReactNode {
  const words = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const markedIds = sentences.map((sentence) => evidenceOf(sentence).id);
  const unmarked = evidence.filter(({ id }) => !markedIds.includes(id));
  const toggle = {
    label: showsAll ? 'Done' : 'Edit',
    accessibilityLabel: `${showsAll ? 'Done editing' : 'Edit'} ${words.allEvidence}`,
    onPress: () => setShowsAll(!showsAll),
  };
  return (
    <Column gap="sm">
      <PartHeading
        title={`${words.AllEvidence} · ${evidence.length} in use`}
        action={unmarked.length < evidence.length ? toggle : undefined}
      />
      <ItemList
        items={showsAll ? evidence : unmarked}
        itemTestID="proposed-evidence"
        onMenu={onMenu}
        heading={(item) => {
          const badge = BADGES[item.origin];
          return (
            <>
              <Text>
                <Span tone="accent" strong>{`${evidence.indexOf(item) + 1}  `}</Span>
                {item.title}
              </Text>
              {badge && <Badge label={badge} />}
            </>
          );
        }}
      />
    </Column>
  );
}
