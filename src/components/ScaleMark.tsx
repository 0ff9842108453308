import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { makeStyles, radius, useTheme, type ScaleStep } from './theme';

interface ScaleMarkProps {
  /** Without one, the box is empty and dashed. */
  mark?: { glyph: string; step: ScaleStep };
  style?: StyleProp<ViewStyle>;
}

/** A box in one of the scale's colours. Screen readers skip it, so label what holds it. */
export function ScaleMark({ mark, style }: ScaleMarkProps): ReactNode {
  const styles = useStyles();
  const { scale } = useTheme();
  if (!mark) return <View aria-hidden style={[styles.box, styles.empty, style]} />;
  const { fill, glyph } = scale[mark.step];
  return (
    <View aria-hidden style={[styles.box, { backgroundColor: fill }, style]}>
      <Text variant="heading" style={[styles.glyph, { color: glyph }]}>
        {mark.glyph}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { minHeight: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  // Keeps two minus signs from reading as one dash.
  glyph: { letterSpacing: 1 },
}));
