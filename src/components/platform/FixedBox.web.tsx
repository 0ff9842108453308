import type { ReactNode } from 'react';

import type { FixedBoxProps } from './types';

/** A change inside is laid out without the page around it. A flex item can't be, hence two boxes. */
export function FixedBox({ height, children }: FixedBoxProps): ReactNode {
  return (
    <div>
      <div className="fixed-box" style={{ height }}>
        {children}
      </div>
    </div>
  );
}
