import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the space that its neighbours leave. */
  fill?: boolean;
}

/** Children one under another. */
export function Column({ gap = 'md', fill, style, ...rest }: StackProps): ReactNode {
  return <View style={[{ gap: space[gap] }, fill && styles.fill, style]} {...rest} />;
}

/** Children side by side, centred on one line. */
export function Row({
  gap = 'sm',
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactNode {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
