import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';

import { Preferences } from './Preferences';

/** `children` are the sections that other features own. */
export function SettingsScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <Screen title="Settings" tab>
      <Column gap="lg">
        <Preferences />
        <Section title="Starting points">
          <ListRow
            icon={BookOpen}
            label="Starter library"
            onPress={() => router.push('/library')}
          />
          <ListRow
            icon={LayoutTemplate}
            label="Templates"
            onPress={() => router.push('/templates')}
          />
        </Section>
        {children}
      </Column>
    </Screen>
  );
}
