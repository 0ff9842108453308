import type { ReactNode } from 'react';

import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import type { BoardSheetProps } from '../sheets';

export function DescriptionSheet({ board, onClose }: BoardSheetProps): ReactNode {
  return (
    <Sheet title="Your description" onClose={onClose}>
      <Text selectable>{board.description}</Text>
    </Sheet>
  );
}
