import type { ColumnHeaderProps } from './types';

/** A phone's screen reader has no grid navigation, so headings stay buttons that say where they are. */
export const columnHeader: ColumnHeaderProps = () => ({});
