import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { plural } from '@/utils/text';

export function MatchCount({ count }: { count: number }): ReactNode {
  const result = `${plural(count, 'board')} found`;
  useAnnouncement(result);
  return (
    <Text testID="search-result" variant="small" tone="muted">
      {result}
    </Text>
  );
}
