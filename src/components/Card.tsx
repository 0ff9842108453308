import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Tappable } from './Tappable';
import { makeStyles, radius } from './theme';
import type { PressHandler } from './useSinglePress';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'testID' | 'aria-label'> {
  /** Makes the whole card a button, which must then hold no other. */
  onPress?: PressHandler;
  tone?: 'plain' | 'accent' | 'danger';
}

export function Card({ onPress, tone = 'plain', style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const look = [styles.card, styles[tone], style];
  return onPress ? (
    <Tappable onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 6, padding: 14, borderRadius: radius.lg, borderWidth: 1 },
  plain: { backgroundColor: colors.surface, borderColor: colors.line },
  accent: { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft },
  danger: { backgroundColor: colors.dangerSoft, borderColor: colors.dangerSoft },
}));
