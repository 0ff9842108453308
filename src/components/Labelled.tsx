import type { ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';
import type { Tone } from './theme';

interface LabelledProps {
  label: string;
  detail?: string;
  tone?: Tone;
  strong?: boolean;
}

/** The words of a row: a main line, and a quiet one beneath. */
export function Labelled({ label, detail, tone, strong = true }: LabelledProps): ReactNode {
  return (
    <Column gap="xxs" fill>
      <Text strong={strong} tone={tone}>
        {label}
      </Text>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}
