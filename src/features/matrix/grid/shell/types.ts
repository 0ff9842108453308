import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import type { Mark } from '@/components/ScaleMark';

import type { Columns, GridView } from '../geometry';

export interface ScrollerProps {
  label: string;
  columns: Columns;
  /** The ids of the rows in `children`, in order. */
  rowIds: string[];
  /** A column to bring into view. */
  shownColumn: number | undefined;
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

export interface CellButtonProps {
  /** Without one, the cell is empty and dashed. */
  mark: Mark | undefined;
  /** It is the cell being rated. */
  ringed: boolean;
  label: string;
  column: number;
  /** Tab stops once in each row, and the arrow keys reach the rest. */
  tabStop: boolean;
  onPress: () => void;
  testID: string;
  /** Drawn over the mark. */
  children: ReactNode;
}

/** What makes a column's heading part of the grid, for screen readers and the keyboard. */
export type ColumnHeaderProps = (
  column: number,
  tabStop: boolean,
) => Pick<ViewProps, 'role' | 'tabIndex'>;
