import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import type { ChildrenProps } from './types';

export function SheetScroll({ children }: ChildrenProps): ReactNode {
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
  );
}
