import type { Role } from 'react-native';

import { FIRST_COLUMN_INDEX } from './arrowKeys.web';
import type { GridRole } from './types';

export const gridRole: GridRole = (role, column) => ({
  // React Native's types lack `gridcell`.
  role: role as Role,
  'aria-colindex': column + FIRST_COLUMN_INDEX,
  tabIndex: -1,
});
