import type { ReactNode } from 'react';

import { useTheme } from '@/components/theme';

import { FIRST_COLUMN_INDEX } from './arrowKeys';
import type { CellButtonProps } from './types';

/** One plain element, since a fling mounts a screenful of these in a frame. */
export function CellButton(props: CellButtonProps): ReactNode {
  const { mark, ringed, label, column, tabStop, onPress, testID, children } = props;
  const { scale } = useTheme();
  return (
    <button
      type="button"
      role="gridcell"
      aria-colindex={column + FIRST_COLUMN_INDEX}
      aria-label={label}
      tabIndex={tabStop ? 0 : -1}
      data-testid={testID}
      data-rated={mark !== undefined}
      data-ringed={ringed}
      className="matrix-cell"
      style={mark && { backgroundColor: scale[mark.step].fill, color: scale[mark.step].glyph }}
      onClick={onPress}
    >
      {mark?.glyph}
      {children}
    </button>
  );
}
