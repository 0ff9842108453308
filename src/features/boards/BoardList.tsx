import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Column } from '@/components/Stack';
import { searchBoards, type BoardSummary } from '@/features/journal/summary';
import { useWords } from '@/features/vocabulary/useWords';
import { useToday } from '@/utils/useToday';

import { BoardCard } from './BoardCard';
import { BoardMenu } from './BoardMenu';
import { BoardSearch } from './BoardSearch';
import { DueBanner } from './DueBanner';

interface BoardListProps {
  summaries: BoardSummary[];
  notices: ReactNode;
}

export function BoardList({ summaries, notices }: BoardListProps): ReactNode {
  const words = useWords();
  const today = useToday();
  const [query, setQuery] = useState('');
  const filtering = query !== '';
  const [managed, setManaged] = useState<BoardSummary>();

  return (
    <>
      <List
        items={filtering ? searchBoards(summaries, query) : summaries}
        filtering={filtering}
        renderItem={(summary) => <BoardCard summary={summary} today={today} onMenu={setManaged} />}
        header={
          <Column>
            <BoardSearch summaries={summaries} onSearch={setQuery} />
            {/* These make way, so that results start well above a keyboard. */}
            {!filtering && <DueBanner summaries={summaries} today={today} />}
            {!filtering && notices}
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
