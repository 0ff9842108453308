import type { ReactNode } from 'react';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';

interface StatementProps {
  label: string;
  /** Without it, nothing shows. */
  text: string | undefined;
  /** Sets the text as a title. */
  large?: boolean;
}

/** The person's own words, under a line that says what they were. */
export function Statement({ label, text, large }: StatementProps): ReactNode {
  if (!text) return null;
  return (
    <Column gap="xxs">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant={large ? 'title' : 'body'}>{text}</Text>
    </Column>
  );
}
