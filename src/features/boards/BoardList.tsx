import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/list/List';
import { SearchField } from '@/components/SearchField';
import { Segmented } from '@/components/Segmented';
import { BOARD_STATUSES } from '@/features/domain/board';
import type { BoardSummary } from '@/features/domain/summary';
import { useBoardSearch } from '@/features/store/useBoardSearch';
import { STATUS_LABELS } from '@/features/vocabulary/labels';
import { useWords } from '@/features/vocabulary/useWords';
import { useToday } from '@/utils/useToday';

import { hidesNewBoard, withStatus, type StatusFilter } from './arrange';
import { BoardCard } from './BoardCard';
import { BoardMenu } from './BoardMenu';
import { DueBanner } from './DueBanner';
import { MatchCount } from './MatchCount';

const FILTERS = [
  { value: 'all', label: 'All' } as const,
  ...BOARD_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] })),
];

interface BoardListProps {
  summaries: BoardSummary[];
  notices: ReactNode;
}

export function BoardList({ summaries, notices }: BoardListProps): ReactNode {
  const words = useWords();
  const today = useToday();
  const [managed, setManaged] = useState<BoardSummary>();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [focused, setFocused] = useState(false);
  const searching = query !== '';
  const { found: shown, complete } = useBoardSearch(withStatus(summaries, filter), query, focused);

  // A search or a filter gives way to a new board that it would hide.
  const [seen, setSeen] = useState({ summaries, resets: 0 });
  if (seen.summaries !== summaries && complete) {
    const hidden = hidesNewBoard(seen.summaries, summaries, shown);
    setSeen({ summaries, resets: seen.resets + Number(hidden) });
    if (hidden) setQuery('');
    if (hidden) setFilter('all');
  }

  const mixed = filter !== 'all' || summaries.some(({ status }) => status !== 'open');
  const empty =
    filter === 'all' ? (
      <EmptyState
        icon={SearchX}
        title="No boards match"
        message={`Search looks in titles, questions, ${words.hypotheses}, ${words.allEvidence}, pre-mortems and outcome notes. Try fewer words.`}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title={`No ${filter} boards${searching ? ' match' : ''}`}
        message="The filter hides your other boards."
      >
        <Button label="Show all" onPress={() => setFilter('all')} />
      </EmptyState>
    );

  return (
    <>
      <List
        key={seen.resets}
        items={shown}
        renderItem={(summary) => <BoardCard summary={summary} today={today} onMenu={setManaged} />}
        header={
          <>
            <SearchField
              label="Search boards"
              onChangeText={(text) => setQuery(text.trim())}
              onFocus={() => setFocused(true)}
              onBlur={() => setFocused(false)}
            />
            {/* These make way, so that results start well above a keyboard. */}
            {!searching && <DueBanner summaries={summaries} today={today} />}
            {!searching && notices}
            {mixed && (
              <Segmented label="Status" options={FILTERS} value={filter} onChange={setFilter} />
            )}
            {searching && <MatchCount count={complete ? shown.length : undefined} />}
          </>
        }
        empty={complete ? empty : undefined}
      />
      {managed && <BoardMenu summary={managed} onClose={() => setManaged(undefined)} />}
    </>
  );
}
