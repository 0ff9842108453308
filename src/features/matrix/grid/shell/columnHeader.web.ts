import { FIRST_COLUMN_INDEX } from './arrowKeys';
import type { ColumnHeaderProps } from './types';

export const columnHeader: ColumnHeaderProps = (column, tabStop) => ({
  role: 'columnheader',
  'aria-colindex': column + FIRST_COLUMN_INDEX,
  tabIndex: tabStop ? 0 : -1,
});
