import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radius } from '../theme';

/** Drawn, since react-native-web's Switch would put a second control inside the row. */
export function SwitchMark({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.surface },
  thumbOn: { backgroundColor: colors.onAccent },
}));
