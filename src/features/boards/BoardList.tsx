import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Column } from '@/components/Stack';
import type { BoardSummary } from '@/features/journal/summary';
import { useWords } from '@/features/vocabulary/useWords';
import { useToday } from '@/utils/useToday';

import { BoardCard } from './BoardCard';
import { BoardMenu } from './BoardMenu';
import { DueBanner } from './DueBanner';

interface BoardListProps {
  query: string;
  found: BoardSummary[];
  notices: ReactNode;
}

export function BoardList({ query, found, notices }: BoardListProps): ReactNode {
  const words = useWords();
  const today = useToday();
  const [managed, setManaged] = useState<BoardSummary>();

  return (
    <>
      <List
        items={found}
        filter={query}
        renderItem={(summary) => <BoardCard summary={summary} today={today} onMenu={setManaged} />}
        header={
          query ? undefined : (
            <Column>
              <DueBanner summaries={found} today={today} />
              {notices}
            </Column>
          )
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
