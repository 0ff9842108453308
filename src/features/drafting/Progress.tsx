import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { announceOnPhone } from '@/components/platform/announce';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

interface ProgressProps {
  label: string;
  fraction: number;
  onCancel?: () => void;
}

export function Progress({ label, fraction, onCancel }: ProgressProps): ReactNode {
  useEffect(() => announceOnPhone(label), [label]);
  return (
    <Row>
      <Column gap="sm" fill>
        <Text variant="small" tone="muted" role="status">
          {label}…
        </Text>
        <ProgressBar value={fraction} label={label} />
      </Column>
      {onCancel && <Button label="Cancel" variant="quiet" compact onPress={onCancel} />}
    </Row>
  );
}
