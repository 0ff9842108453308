import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { announce } from '@/components/platform/announce';
import { SearchField } from '@/components/SearchField';
import { Column } from '@/components/Stack';
import { searchBoards, type BoardSummary } from '@/features/journal/summary';
import { useWords } from '@/features/vocabulary/useWords';
import { plural } from '@/utils/text';
import { useToday } from '@/utils/useToday';

import { BoardCard } from './BoardCard';
import { BoardMenu } from './BoardMenu';
import { DueBanner } from './DueBanner';

interface BoardListProps {
  summaries: BoardSummary[];
  notices: ReactNode;
}

export function BoardList({ summaries, notices }: BoardListProps): ReactNode {
  const words = useWords();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [managed, setManaged] = useState<BoardSummary>();
  const found = query === '' ? summaries : searchBoards(summaries, query);

  const result = query === '' ? undefined : `${plural(found.length, 'board')} found`;
  useEffect(() => {
    if (result) announce(result);
  }, [result]);

  return (
    <>
      <List
        items={found}
        filtering={query !== ''}
        renderItem={(summary) => <BoardCard summary={summary} today={today} onMenu={setManaged} />}
        header={
          <Column>
            <DueBanner summaries={summaries} today={today} />
            {notices}
            <SearchField label="Search boards" value={query} onChangeText={setQuery} />
          </Column>
        }
        empty={
          <EmptyState
            icon={SearchX}
            title="No boards match"
            message={`Search looks in titles, questions and ${words.hypotheses}. Try fewer words.`}
          />
        }
      />
      {managed && <BoardMenu summary={managed} onClose={() => setManaged(undefined)} />}
    </>
  );
}
