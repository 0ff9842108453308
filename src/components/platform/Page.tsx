import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PageProps } from './types';

export function Page({ title: _title, ...rest }: PageProps): ReactNode {
  return <View {...rest} />;
}
