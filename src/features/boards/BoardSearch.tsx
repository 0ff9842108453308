import { startTransition, useState, type ReactNode } from 'react';

import { FixedBox } from '@/components/platform/FixedBox';
import { useTextScale } from '@/components/platform/textSize';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { searchBoards, type BoardSummary } from '@/features/journal/summary';
import { plural } from '@/utils/text';

const RESULT_LINE = 18;

interface BoardSearchProps {
  summaries: BoardSummary[];
  /** Called in the background, so that drawing cards never holds up the next letter. */
  onSearch: (query: string) => void;
}

/** The field, and how many boards match it. */
export function BoardSearch({ summaries, onSearch }: BoardSearchProps): ReactNode {
  const textScale = useTextScale();
  const [query, setQuery] = useState('');
  const search = (text: string): void => {
    setQuery(text.trim());
    startTransition(() => onSearch(text.trim()));
  };
  const count = query ? searchBoards(summaries, query).length : undefined;
  const result = count === undefined ? undefined : `${plural(count, 'board')} found`;
  useAnnouncement(result);
  return (
    <>
      <SearchField label="Search boards" onChangeText={search} />
      {result && (
        <FixedBox height={Math.ceil(RESULT_LINE * textScale)}>
          <Text testID="search-result" variant="small" tone="muted" numberOfLines={1}>
            {result}
          </Text>
        </FixedBox>
      )}
    </>
  );
}
