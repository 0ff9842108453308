import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { makeStyles, radius, typography, type ScaleStep, type Theme } from './theme';

export interface Mark {
  glyph: string;
  step: ScaleStep;
}

/** The spacing keeps two minus signs from reading as one dash. */
export const GLYPH_TYPE = { ...typography.heading, letterSpacing: 1 };

interface ScaleMarkProps {
  /** Without one, the box is empty and dashed. */
  mark?: Mark;
  style?: StyleProp<ViewStyle>;
}

/** A box in one of the scale's colours. Screen readers skip it, so label what holds it. */
export function ScaleMark({ mark, style }: ScaleMarkProps): ReactNode {
  return (
    <View aria-hidden style={[useMarkBox(mark), style]}>
      {mark && <MarkGlyph mark={mark} />}
    </View>
  );
}

/** With `MarkGlyph`, lets a button be the box itself, where hundreds are mounted. */
export function useMarkBox(mark: Mark | undefined): StyleProp<ViewStyle> {
  const styles = useStyles();
  const fills = useFills();
  return [styles.box, mark ? fills[mark.step] : styles.empty];
}

export function MarkGlyph({ mark }: { mark: Mark }): ReactNode {
  const styles = useStyles();
  const inks = useInks();
  return (
    <Text aria-hidden style={[styles.glyph, inks[mark.step]]}>
      {mark.glyph}
    </Text>
  );
}

function byStep<Style>(
  { scale }: Theme,
  styleOf: (colors: Theme['scale'][ScaleStep]) => Style,
): Record<string, Style> {
  return Object.fromEntries(Object.entries(scale).map(([step, colors]) => [step, styleOf(colors)]));
}

const useFills = makeStyles((theme) => byStep(theme, ({ fill }) => ({ backgroundColor: fill })));
const useInks = makeStyles((theme) => byStep(theme, ({ glyph }) => ({ color: glyph })));

const useStyles = makeStyles(({ colors }) => ({
  box: { minHeight: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  glyph: GLYPH_TYPE,
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
