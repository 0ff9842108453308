import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Telescope from 'lucide-react-native/icons/telescope';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Span, Text } from '@/components/Text';
import { space } from '@/components/theme';
import { updateSettings, useSetting } from '@/features/store/settings';
import { useWords } from '@/features/vocabulary/useWords';

interface WelcomeProps {
  newBoard: ReactNode;
  describe: ReactNode;
}

/** Home before the first board: three ways to start, and the two words that the app leans on. */
export function Welcome({ newBoard, describe }: WelcomeProps): ReactNode {
  const words = useWords();
  const plainEnglish = useSetting('plainEnglish');
  return (
    <>
      <EmptyState
        icon={Telescope}
        title="What are you trying to work out?"
        message="Weigh the rival answers, make your call, and find out later how good your calls are. It all stays on this device."
      >
        {newBoard}
        <Button
          label="Start from library"
          icon={BookOpen}
          onPress={() => router.navigate('/library')}
        />
        {describe}
      </EmptyState>
      <Card style={{ gap: 0, paddingBottom: space.xxs }}>
        <Text variant="small" tone="muted" centered>
          A{' '}
          <Span strong tone="text">
            {words.Hypothesis}
          </Span>{' '}
          is a possible answer. {plainEnglish ? '' : 'An '}
          <Span strong tone="text">
            {words.Evidence}
          </Span>{' '}
          is a fact that you test it against.
        </Text>
        <Button
          variant="quiet"
          compact
          label={plainEnglish ? 'Use celestial words' : 'Use plain English'}
          onPress={() => updateSettings({ plainEnglish: !plainEnglish })}
        />
      </Card>
    </>
  );
}
