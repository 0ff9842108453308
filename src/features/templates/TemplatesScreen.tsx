import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { goHome } from '@/components/goBack';
import { List } from '@/components/list/List';
import { MenuCard } from '@/components/MenuCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Template } from '@/features/domain/template';
import { useTemplates } from '@/features/store/templates';
import { useWords } from '@/features/vocabulary/useWords';
import { compareText, embedded, plural } from '@/utils/text';

import { TemplateSheets, type TemplateStep } from './TemplateSheets';

export function TemplatesScreen(): ReactNode {
  const words = useWords();
  const templates = [...useTemplates()].sort((a, b) => compareText(a.name, b.name));
  const [open, setOpen] = useState<{ template: Template; step: TemplateStep }>();

  return (
    <Screen title="Templates" scroll={false}>
      <List
        items={templates}
        renderItem={(template) => (
          <MenuCard
            title={template.name}
            onPress={() => setOpen({ template, step: 'use' })}
            onMenu={() => setOpen({ template, step: 'menu' })}
            testID={`template-${template.id}`}
          >
            <Text variant="small" numberOfLines={3}>
              {template.hypotheses.map(({ title }) => embedded(title)).join(' · ')}
            </Text>
            <Text variant="small" tone="muted">
              {plural(template.hypotheses.length, words.hypothesis, words.hypotheses)}
            </Text>
          </MenuCard>
        )}
        empty={
          <EmptyState
            icon={LayoutTemplate}
            title="No templates yet"
            message={`Choose “Save as template” in the menu of any ${words.matrix}. It keeps the ${words.hypotheses} and their falsifiers for the next time that you face the same question.`}
          >
            <Button label="Go to your boards" onPress={goHome} />
          </EmptyState>
        }
      />
      {open && (
        <TemplateSheets
          {...open}
          onStep={(step) => setOpen(step && { template: open.template, step })}
        />
      )}
    </Screen>
  );
}
