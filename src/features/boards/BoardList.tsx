import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/list/List';
import { SearchField } from '@/components/SearchField';
import { createSearch } from '@/features/domain/search';
import type { BoardSummary } from '@/features/domain/summary';
import { useWords } from '@/features/vocabulary/useWords';
import { useToday } from '@/utils/useToday';

import { BoardCard } from './BoardCard';
import { BoardMenu } from './BoardMenu';
import { BoardResult } from './BoardResult';
import { DueBanner } from './DueBanner';
import { MatchCount } from './MatchCount';

interface BoardListProps {
  summaries: BoardSummary[];
  notices: ReactNode;
}

export function BoardList({ summaries, notices }: BoardListProps): ReactNode {
  const words = useWords();
  const today = useToday();
  const [query, setQuery] = useState('');
  const searching = query !== '';
  // It remembers its last matches, so it must outlast the query.
  const search = useMemo(() => createSearch(summaries), [summaries]);
  const found = search(query);
  const [managed, setManaged] = useState<BoardSummary>();
  const Board = searching ? BoardResult : BoardCard;

  return (
    <>
      <List
        items={found}
        searching={searching}
        renderItem={(summary) => <Board summary={summary} today={today} onMenu={setManaged} />}
        header={
          <>
            <SearchField label="Search boards" onChangeText={(text) => setQuery(text.trim())} />
            {searching && <MatchCount count={found.length} />}
            {/* These make way, so that results start well above a keyboard. */}
            {!searching && <DueBanner summaries={summaries} today={today} />}
            {!searching && notices}
          </>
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
