import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { MatrixState } from './matrixStore';
import type { Readable } from './viewsByKey';

interface LiveProps {
  matrix: Readable<MatrixState>;
  text: (state: MatrixState) => string | number | undefined;
}

/** Words inside a `Text` that follow the matrix by themselves, so that no view renders with them. */
export function Live({ matrix, text }: LiveProps): ReactNode {
  return useStore(matrix, text);
}
