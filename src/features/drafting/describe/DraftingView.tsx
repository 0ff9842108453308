import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useWords } from '@/features/vocabulary/useWords';

import { LOADING, SCREEN_TITLE } from '../messages';
import type { DraftProgress } from '../pipeline/contract';
import { Progress } from '../Progress';

interface DraftingViewProps {
  /** Set while the model is still loading. */
  loaded?: number;
  progress: DraftProgress;
  onCancel: () => void;
}

export function DraftingView({ loaded, progress, onCancel }: DraftingViewProps): ReactNode {
  const words = useWords();
  const step =
    progress.hypotheses.length > 0
      ? `Thinking of rival ${words.hypotheses}`
      : 'Reading your description';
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
        label={loaded === undefined ? step : LOADING}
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
