import type { ReactNode } from 'react';

import { ShowMore } from '@/components/ShowMore';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { embedded } from '@/utils/text';

import type { ImportPlan } from './importPlan';

/** The names of the boards and templates that an import will add. */
export function Additions({ plan: { boards, templates } }: { plan: ImportPlan }): ReactNode {
  const names = [
    ...boards.added.map(({ title }) => embedded(title)),
    ...templates.added.map(({ name }) => `${embedded(name)} (template)`),
  ];
  if (names.length === 0) return null;
  return (
    <Column gap="sm" testID="import-additions">
      <Text variant="small" tone="muted" strong level={3}>
        To be added
      </Text>
      <ShowMore items={names}>
        {(shown) => shown.map((name, place) => <Text key={place}>{name}</Text>)}
      </ShowMore>
    </Column>
  );
}
