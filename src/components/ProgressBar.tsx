import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radius } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** Spoken, not shown. */
  label: string;
  testID?: string;
}

export function ProgressBar({ value, label, testID }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 4, borderRadius: radius.round, backgroundColor: colors.line },
  fill: { height: 4, borderRadius: radius.round, backgroundColor: colors.accent },
}));
