import type { ReactNode } from 'react';
import { Text as RawText, type TextProps as RawTextProps } from 'react-native';

import { capTextSize } from './platform/textSize';
import { fonts, makeStyles, typography, type Tone } from './theme';

interface SpanProps extends RawTextProps {
  tone?: Tone;
  strong?: boolean;
}

interface TextProps extends SpanProps {
  variant?: keyof typeof typography;
  /** Makes the text a heading. A screen's title is level 1, a sheet's level 2. */
  level?: 1 | 2 | 3;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  strong,
  level,
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  const styles = useStyles();
  const cap = rest.maxFontSizeMultiplier;
  return (
    <RawText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[
        styles.base,
        styles[variant],
        styles[tone],
        strong && styles.strong,
        centered && styles.centered,
        cap ? capTextSize(typography[variant], cap) : undefined,
        style,
      ]}
      {...rest}
    />
  );
}

/** A run inside a `Text`, which keeps the size of the text around it. */
export function Span({ tone, strong, style, ...rest }: SpanProps): ReactNode {
  const styles = useStyles();
  return <RawText style={[tone && styles[tone], strong && styles.strong, style]} {...rest} />;
}

const useStyles = makeStyles(({ colors }) => ({
  ...typography,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  strong: { fontFamily: fonts.strong },
  centered: { textAlign: 'center' },
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  danger: { color: colors.danger },
  positive: { color: colors.positive },
}));
