import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';

interface QuestionProps {
  title: string;
  help?: string;
  /** Cuts a help text that the user wrote, which could bury the control. */
  helpLines?: number;
  /** The one that a step opens with. */
  main?: boolean;
}

/** The heading above a control. */
export function Question({ title, help, helpLines, main }: QuestionProps): ReactNode {
  return (
    <Column gap="xs" style={styles.question}>
      <Text variant={main ? 'title' : 'heading'} level={2}>
        {title}
      </Text>
      {help ? (
        <Text variant={main ? 'body' : 'small'} tone="muted" numberOfLines={helpLines}>
          {help}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ question: { marginTop: space.sm } });
