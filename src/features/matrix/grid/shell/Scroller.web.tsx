import './grid.web.css';

import {
  startTransition,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
import { flushSync } from 'react-dom';
import { useReducedMotion } from 'react-native-reanimated';

import { firstColumnAt, rowsBetween, scrollToShow } from '../geometry';
import { FIRST_COLUMN_INDEX, HEADING_ROW, positionAfterKey, type Position } from './arrowKeys.web';
import type { RowFrameProps, ScrollerProps } from './types';
import { rowsOf, useGlide } from './useGlide.web';

/** Tab stops once in each row, at the first column in view, and the arrow keys reach the rest. */
function placeTabStops(box: HTMLElement, column: number): void {
  const wanted = `[aria-colindex="${column + FIRST_COLUMN_INDEX}"]`;
  const move = (selector: string, tabIndex: number): void =>
    box.querySelectorAll<HTMLElement>(selector).forEach((each) => (each.tabIndex = tabIndex));
  move(`[aria-colindex][tabindex="0"]:not(${wanted})`, -1);
  move(`${wanted}[tabindex="-1"]`, 0);
}

/** One box that scrolls both ways, with sticky headings and ARIA's grid roles and keys. */
export function Scroller({
  ref,
  label,
  columns,
  rowIds,
  above,
  rowAxis,
  below,
  columnHeadings,
  children,
  onView,
  onCellKey,
}: ScrollerProps): ReactNode {
  const box = useRef<HTMLDivElement>(null);
  const headings = useRef<HTMLDivElement>(null);
  const body = useRef<HTMLDivElement>(null);
  const still = useReducedMotion();
  const order = rowIds.join();
  useGlide(body, order, still);
  const firstColumn = useRef(0);
  useEffect(() => {
    if (box.current) placeTabStops(box.current, firstColumn.current);
  });

  const report = (): void => {
    // A screen that another one covers has no size.
    if (!box.current?.clientWidth || !body.current || !headings.current) return;
    const { scrollLeft, scrollTop, clientWidth, clientHeight, style } = box.current;
    const top = scrollTop - body.current.offsetTop;
    const covered = headings.current.offsetHeight;
    const heights = rowsOf(body.current).map((row) => row.offsetHeight);
    const column = firstColumnAt(scrollLeft, columns);
    if (column !== firstColumn.current) placeTabStops(box.current, (firstColumn.current = column));
    onView({
      width: clientWidth,
      column,
      rows: rowsBetween(heights, top + covered, top + clientHeight),
    });
    style.scrollPaddingTop = `${covered}px`;
  };

  const reportLatest = useEffectEvent(report);
  useEffect(() => {
    const observer = new ResizeObserver(() => startTransition(() => reportLatest()));
    for (const element of [box.current, body.current]) if (element) observer.observe(element);
    return () => observer.disconnect();
    // Observing anew reports once, which a new order needs though no size has changed.
  }, [order]);

  useImperativeHandle(ref, () => ({
    showColumn: (column) => {
      if (!box.current) return;
      const { scrollLeft } = box.current;
      const left = scrollToShow(column, scrollLeft, columns);
      const near = Math.abs(left - scrollLeft) < columns.viewWidth;
      box.current.scrollTo({ left, behavior: near && !still ? 'smooth' : 'instant' });
    },
  }));

  const focus = ({ row, column }: Position): void => {
    const line = row === HEADING_ROW ? headings.current : body.current?.children[row];
    if (!box.current || !line) return;
    const left = scrollToShow(column, box.current.scrollLeft, columns);
    if (row !== HEADING_ROW) line.scrollIntoView({ block: 'nearest' });
    box.current.scrollTo({ left });
    // The cell may not be mounted yet.
    flushSync(report);
    line.querySelector<HTMLElement>(`[aria-colindex="${column + FIRST_COLUMN_INDEX}"]`)?.focus();
  };

  const onKeyDown = (event: KeyboardEvent): void => {
    const { key, target } = event;
    if (!(target instanceof HTMLElement) || !body.current || event.altKey) return;
    const column = Number(target.getAttribute('aria-colindex')) - FIRST_COLUMN_INDEX;
    if (column < 0 || event.ctrlKey || event.metaKey) return;
    const row = rowsOf(body.current).findIndex((each) => each.contains(target));
    const used = row !== HEADING_ROW && onCellKey(key, row, column);
    const next = positionAfterKey(key, { row, column }, rowIds.length, columns.count);
    if (next) focus(next);
    else if (key === ' ' || key === 'Enter') target.click();
    else if (!used) return;
    event.preventDefault();
  };

  const pinned = { className: 'matrix-pinned', style: { width: columns.viewWidth } };
  return (
    <div className="matrix-frame">
      <div
        ref={box}
        data-testid="matrix"
        className="matrix"
        onScroll={() => startTransition(report)}
      >
        <div style={{ width: columns.contentWidth }}>
          <div {...pinned}>{above}</div>
          <div
            role="grid"
            aria-label={label}
            aria-colcount={columns.count + 1}
            onKeyDown={onKeyDown}
          >
            <div
              ref={headings}
              role={columns.count > 0 ? 'row' : undefined}
              className="matrix-headings"
            >
              {columnHeadings}
            </div>
            <div role="row">
              <div role="columnheader" aria-colindex={1} {...pinned}>
                {rowAxis}
              </div>
            </div>
            <div ref={body}>{children}</div>
          </div>
          <div {...pinned}>{below}</div>
        </div>
      </div>
    </div>
  );
}

export function RowFrame({ highlighted, heading, viewWidth, children }: RowFrameProps): ReactNode {
  return (
    <div role="row" className="matrix-row" data-highlighted={highlighted}>
      <div
        role="rowheader"
        aria-colindex={1}
        className="matrix-pinned"
        style={{ width: viewWidth }}
      >
        {heading}
      </div>
      {children}
    </div>
  );
}
