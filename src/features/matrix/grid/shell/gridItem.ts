import type { GridItemProps } from './types';

/** A phone's screen reader has no grid navigation, so cells stay buttons that say where they are. */
export const gridItem: GridItemProps = () => ({});
