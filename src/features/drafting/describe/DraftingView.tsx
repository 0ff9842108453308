import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useWords } from '@/features/vocabulary/useWords';
import { say } from '@/features/vocabulary/words';

import { LOADING, SCREEN_TITLE } from '../messages';
import type { DraftProgress } from '../pipeline/types';
import { Progress } from '../Progress';

const STAGES: Record<DraftProgress['stage'], string> = {
  reading: 'Reading your description',
  hypotheses: 'Thinking of rival {hypotheses}',
  evidence: 'Picking out the {allEvidence}',
  ratings: 'Suggesting ratings',
};

interface DraftingViewProps {
  /** Set while the model is still loading. */
  loaded?: number;
  progress: DraftProgress;
  onCancel: () => void;
}

export function DraftingView({ loaded, progress, onCancel }: DraftingViewProps): ReactNode {
  const words = useWords();
  return (
    <Screen
      title={SCREEN_TITLE}
      onBack={onCancel}
      footer={<Button label="Cancel" onPress={onCancel} />}
    >
      <Text variant="title" level={2}>
        Drafting your board
      </Text>
      <Progress
        label={loaded === undefined ? say(words, STAGES[progress.stage]) : LOADING}
        fraction={loaded ?? progress.fraction}
      />
      {progress.hypotheses.length > 0 && (
        <Section title={words.Hypotheses}>
          {progress.hypotheses.map((title) => (
            <ListRow key={title} icon={Star} label={title} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
