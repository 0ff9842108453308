import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { plural } from '@/utils/text';

/** Has no count until all of the text has been read. */
export function MatchCount({ count }: { count: number | undefined }): ReactNode {
  const result = count === undefined ? 'Searching…' : `${plural(count, 'board')} found`;
  useAnnouncement(result);
  return (
    <Text testID="search-result" variant="small" tone="muted">
      {result}
    </Text>
  );
}
