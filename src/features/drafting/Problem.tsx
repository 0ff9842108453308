import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { announceOnPhone } from '@/components/platform/announce';

/** A warning that a screen reader speaks as it appears. */
export function Problem(notice: ComponentProps<typeof Notice>): ReactNode {
  useEffect(() => announceOnPhone(notice.message), [notice.message]);
  return (
    <View role="alert">
      <Notice tone="warning" {...notice} />
    </View>
  );
}
