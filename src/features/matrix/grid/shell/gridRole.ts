import type { GridRole } from './types';

/** A phone's screen reader has no grid navigation, so these stay buttons that say where they are. */
export const gridRole: GridRole = () => ({});
