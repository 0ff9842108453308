import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { goHome } from '@/components/goBack';
import { Screen } from '@/components/Screen';
import type { Board } from '@/features/domain/schema';
import { useJournalState } from '@/features/store/state';
import { useBoard } from '@/features/store/useBoard';

const ABSENCES = {
  missing: {
    title: "This board isn't here",
    message: 'It may have been deleted, or the link may come from another device.',
  },
  unreadable: {
    title: "This board can't be read",
    message: 'Its data has been kept untouched, and your other boards are not affected.',
  },
  failed: {
    title: "Couldn't open this board",
    message: "The device's storage didn't answer. Nothing has changed, so try again.",
  },
};

type Render = (board: Board) => ReactNode;

interface WithBoardProps {
  id: string;
  /** A function is called again on every edit. Anything else follows the board by itself. */
  children: Render | ReactNode;
}

function FollowBoard({ id, render }: { id: string; render: Render }): ReactNode {
  const board = useJournalState((state) => state.loaded[id]?.board);
  return board && render(board);
}

/** Renders a board's screen, or a way home when there is no such board. */
export function WithBoard({ id, children }: WithBoardProps): ReactNode {
  const presence = useBoard(id);
  if (presence === 'loading') return null;
  if (presence === 'present') {
    return typeof children === 'function' ? <FollowBoard id={id} render={children} /> : children;
  }
  return (
    <Screen title="Board">
      <EmptyState icon={SearchX} {...ABSENCES[presence]}>
        <Button label="Go to your boards" variant="primary" onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
