import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Select } from '@/components/Select';
import { Column } from '@/components/Stack';
import type { NewBoardValues } from '@/features/forms/useNewBoardForm';
import { useWords } from '@/features/vocabulary/useWords';

import { chosenSource, type Sources } from './newBoardSources';

const ORIGINS = [
  { value: 'blank', label: 'Blank' },
  { value: 'template', label: 'Template' },
  { value: 'library', label: 'Library' },
] as const;

const SHELVES = {
  template: { label: 'Template', link: 'See your templates', route: '/templates' },
  library: { label: 'Example', link: 'Preview the examples', route: '/library' },
} as const;

interface StartPickerProps {
  values: NewBoardValues;
  sources: Sources;
  onChange: (start: Pick<NewBoardValues, 'origin' | 'sourceId'>) => void;
}

export function StartPicker({ values, sources, onChange }: StartPickerProps): ReactNode {
  const words = useWords();
  const { origin } = values;
  const source = chosenSource(values, sources);
  const shelf = origin === 'blank' ? undefined : SHELVES[origin];
  const noTemplates = `No templates yet. Choose “Save as template” in the menu of any ${words.matrix}.`;
  return (
    <>
      <Select
        label="Start from"
        options={ORIGINS}
        value={origin}
        onChange={(chosen) => onChange({ origin: chosen, sourceId: undefined })}
        hint={source ? undefined : noTemplates}
      />
      {shelf && source && (
        <Column gap="xxs">
          <Select
            label={shelf.label}
            options={sources[origin].map(({ id, label }) => ({ value: id, label }))}
            value={source.id}
            onChange={(sourceId) => onChange({ origin, sourceId })}
          />
          <Button
            variant="quiet"
            compact
            label={shelf.link}
            onPress={() => router.navigate(shelf.route)}
          />
        </Column>
      )}
    </>
  );
}
