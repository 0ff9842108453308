import type { ReactNode, Ref } from 'react';
import type { ViewProps } from 'react-native';

import type { Columns, GridView } from '../geometry';

export interface ScrollerHandle {
  showColumn: (column: number) => void;
}

export interface ScrollerProps {
  ref: Ref<ScrollerHandle>;
  label: string;
  columns: Columns;
  /** The ids of the rows in `children`, in order. */
  rowIds: string[];
  /** These three scroll away with the rows, but never sideways. */
  above: ReactNode;
  rowAxis: ReactNode;
  below: ReactNode;
  /** Stays at the top, and scrolls sideways with the cells. */
  columnHeadings: ReactNode;
  children: ReactNode;
  onView: (view: GridView) => void;
  /** A key was pressed on a cell. Returns whether it meant something. */
  onCellKey: (key: string, row: number, column: number) => boolean;
}

export interface RowFrameProps {
  id: string;
  highlighted: boolean;
  /** Stays in view while the cells beneath it scroll sideways. */
  heading: ReactNode;
  viewWidth: number;
  children: ReactNode;
}

/** What makes a heading or a cell part of the grid, for screen readers and the keyboard. */
export type GridRole = (
  role: 'columnheader' | 'gridcell',
  column: number,
) => Pick<ViewProps, 'role' | 'tabIndex'>;
