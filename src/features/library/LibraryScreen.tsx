import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

import { starterExamples } from './examples';

export function LibraryScreen(): ReactNode {
  return (
    <Screen title="Starter library">
      <Text tone="muted">
        Worked boards to learn from and make your own. All are invented, and none is medical or
        investment advice.
      </Text>
      {starterExamples().map(({ id, role, blurb, seed }) => (
        <Card key={id} testID={`example-${id}`} onPress={() => router.navigate(`/library/${id}`)}>
          <Badge label={role} tone="accent" />
          <Text variant="heading">{seed.title}</Text>
          <Text variant="small" tone="muted">
            {blurb}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
