import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

interface QuoteProps {
  label: string;
  text: string;
  /** Sets the text as a title. */
  large?: boolean;
  children?: ReactNode;
}

/** The user's own words on a card, under a line that says what they were. */
export function Quote({ label, text, large, children }: QuoteProps): ReactNode {
  return (
    <Card>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant={large ? 'title' : 'body'}>{text}</Text>
      {children}
    </Card>
  );
}
