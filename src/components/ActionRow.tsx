import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from './theme';

export const InActionRow = createContext(false);

/** Buttons side by side that share the width, and wrap when it runs out. */
export function ActionRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <InActionRow value>
      <View style={styles.row}>{children}</View>
    </InActionRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
});
