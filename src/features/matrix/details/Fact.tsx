import type { ReactNode } from 'react';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';

/** A saved text under its label, or nothing when there is no text. */
export function Fact({ label, text }: { label: string; text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Column gap="xxs">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}
