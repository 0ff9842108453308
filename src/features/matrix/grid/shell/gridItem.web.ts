import type { Role } from 'react-native';

import { FIRST_COLUMN_INDEX } from './arrowKeys';
import type { GridItemProps } from './types';

/** Tab stops once in each row, and the arrow keys reach the rest. */
export const gridItem: GridItemProps = (kind, column, tabStop) => ({
  // React Native's list of roles lacks `gridcell`, which react-native-web passes on.
  role: kind as Role,
  'aria-colindex': column + FIRST_COLUMN_INDEX,
  tabIndex: tabStop ? 0 : -1,
});
