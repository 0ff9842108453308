import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Decision } from '@/features/domain/calibration';

import { cameTrueIn } from './sentences';
import { verdictText } from './verdictText';

/** Only the whole record is judged: a window that slides would give chance a fresh try each time. */
export function VerdictLines({ record }: { record: Decision[] }): ReactNode {
  const { kind, headline, detail } = verdictText(record, cameTrueIn(record));
  return (
    <View testID="verdict">
      <Column gap="xs" testID={`verdict-${kind}`}>
        <Text variant="heading" level={2}>{`${headline} `}</Text>
        <Text tone="muted">{detail}</Text>
      </Column>
    </View>
  );
}
