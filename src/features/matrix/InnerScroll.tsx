import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

/** A box in a sheet that scrolls its overflow. React Native's own would lose drags to the sheet. */
export function InnerScroll({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return (
    <ScrollView nestedScrollEnabled alwaysBounceVertical={false} style={[{ flexGrow: 0 }, style]}>
      {children}
    </ScrollView>
  );
}
