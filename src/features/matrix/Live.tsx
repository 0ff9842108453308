import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Matrix, MatrixState } from './matrixStore';

interface LiveProps {
  matrix: Matrix;
  text: (state: MatrixState) => string | number | undefined;
}

/** Words inside a `Text` that follow the matrix by themselves, so that no view renders with them. */
export function Live({ matrix, text }: LiveProps): ReactNode {
  return useStore(matrix, text);
}
