import type { ReactNode } from 'react';

import { ResultRow } from '@/components/list/ResultRow';
import { formatDayOf } from '@/utils/days';

import { boardItem, type BoardItemProps } from './boardItem';
import { statusText } from './cardText';

export function BoardResult({ summary, today, onMenu }: BoardItemProps): ReactNode {
  return (
    <ResultRow
      {...boardItem(summary, onMenu)}
      detail={`${formatDayOf(summary.updatedAt, today)} · ${statusText(summary, today)}`}
    />
  );
}
