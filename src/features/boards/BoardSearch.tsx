import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/SearchField';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { readableColumn, space } from '@/components/theme';
import { useAnnouncement } from '@/components/useAnnouncement';
import { searchBoards, type BoardSummary } from '@/features/journal/summary';
import { plural } from '@/utils/text';

import { BoardList } from './BoardList';

interface BoardSearchProps {
  summaries: BoardSummary[];
  notices: ReactNode;
}

/** The search field stays at the top, so that its results start well above a keyboard. */
export function BoardSearch({ summaries, notices }: BoardSearchProps): ReactNode {
  const [query, setQuery] = useState('');
  const found = query ? searchBoards(summaries, query) : summaries;
  // The cards follow the count, so that drawing them never holds up the next letter.
  const listed = useDeferredValue({ query, found });
  const result = query ? `${plural(found.length, 'board')} found` : undefined;
  useAnnouncement(result);
  return (
    <>
      <Column gap="sm" style={styles.search}>
        <SearchField label="Search boards" onChangeText={setQuery} />
        {result && (
          <Text testID="search-result" variant="small" tone="muted">
            {result}
          </Text>
        )}
      </Column>
      <BoardList {...listed} notices={notices} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...readableColumn, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
