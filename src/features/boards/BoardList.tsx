import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { SearchField } from '@/components/SearchField';
import { Column } from '@/components/Stack';
import type { BoardSummary } from '@/features/journal/summary';
import { useWords } from '@/features/vocabulary/useWords';
import { useToday } from '@/utils/useToday';

import { BoardCard } from './BoardCard';
import { BoardMenu } from './BoardMenu';
import { DueBanner } from './DueBanner';
import { useSearch } from './useSearch';

interface BoardListProps {
  summaries: BoardSummary[];
  notices: ReactNode;
}

export function BoardList({ summaries, notices }: BoardListProps): ReactNode {
  const words = useWords();
  const today = useToday();
  const { found, filtering, setQuery } = useSearch(summaries);
  const [managed, setManaged] = useState<BoardSummary>();

  return (
    <>
      <List
        items={found}
        filtering={filtering}
        renderItem={(summary) => <BoardCard summary={summary} today={today} onMenu={setManaged} />}
        header={
          <Column>
            <DueBanner summaries={summaries} today={today} />
            {notices}
            <SearchField label="Search boards" onChangeText={setQuery} />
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
