import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ResultRow } from '@/components/list/ResultRow';
import { formatDayOf } from '@/utils/days';

import type { BoardCardProps } from './BoardCard';
import { statusText } from './cardText';

export function BoardResult({ summary, today, onMenu }: BoardCardProps): ReactNode {
  const { id, title, updatedAt } = summary;
  return (
    <ResultRow
      title={title}
      detail={`${formatDayOf(updatedAt, today)} · ${statusText(summary, today)}`}
      menuLabel={`Options for ${title}`}
      onPress={() => router.navigate(`/board/${id}`)}
      onMenu={() => onMenu(summary)}
      testID={`board-${id}`}
    />
  );
}
