import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FixedBoxProps } from './types';

export function FixedBox({ height, children }: FixedBoxProps): ReactNode {
  return <View style={{ height }}>{children}</View>;
}
