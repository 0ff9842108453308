import { router } from 'expo-router';

import type { MenuItemProps } from '@/components/menuItem';
import type { BoardSummary } from '@/features/domain/summary';
import type { Day } from '@/utils/days';

export interface BoardItemProps {
  summary: BoardSummary;
  today: Day;
  onMenu: (summary: BoardSummary) => void;
}

/** What a board's card and its search result have in common. */
export function boardItem(summary: BoardSummary, onMenu: BoardItemProps['onMenu']): MenuItemProps {
  return {
    title: summary.title,
    onPress: () => router.navigate(`/board/${summary.id}`),
    onMenu: () => onMenu(summary),
    testID: `board-${summary.id}`,
  };
}
