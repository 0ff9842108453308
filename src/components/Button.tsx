import type { LucideIcon } from 'lucide-react-native';
import { use, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { InActionRow } from './ActionRow';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, radius, size, space } from './theme';
import type { PressHandler } from './useSinglePress';

const TONES = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'accent',
  danger: 'danger',
} as const;

/** A button described as data, for components that place it themselves. */
export interface Action {
  label: string;
  onPress: PressHandler;
  icon?: LucideIcon;
  testID?: string;
}

interface ButtonProps extends Action {
  variant?: keyof typeof TONES;
  /** Smaller, for headers and lines of text. */
  compact?: boolean;
  /** For when the reason already shows nearby, as under a field. */
  disabled?: boolean;
  /** Disables the button and shows why above it. */
  disabledReason?: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  variant = 'secondary',
  compact,
  disabled,
  disabledReason,
  accessibilityLabel,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const inRow = use(InActionRow);
  const off = Boolean(disabled || disabledReason);
  const tone = off ? 'muted' : TONES[variant];
  return (
    <View
      style={[styles.slot, inRow && (variant === 'primary' ? styles.widest : styles.wide), style]}
    >
      {disabledReason ? (
        <Text variant="caption" tone="muted" centered style={inRow && styles.reasonInRow}>
          {disabledReason}
        </Text>
      ) : null}
      <Tappable
        aria-label={accessibilityLabel}
        accessibilityHint={disabledReason}
        disabled={off}
        style={[
          styles.button,
          compact && styles.compact,
          inRow && styles.snug,
          styles[variant],
          off && variant !== 'quiet' && styles.off,
        ]}
        {...rest}
      >
        {icon && <Icon icon={icon} tone={tone} size={compact ? 16 : 18} />}
        <Text
          variant={compact && variant === 'quiet' ? 'small' : 'body'}
          tone={tone}
          strong
          centered
        >
          {label}
        </Text>
      </Tappable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  slot: { gap: space.xs, maxWidth: '100%' },
  wide: { flexGrow: 1 },
  widest: { flexGrow: 2 },
  // Takes the button's width instead of widening it, so the row keeps its shape.
  reasonInRow: { width: 0, minWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.control,
    minWidth: size.target,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: size.target, paddingVertical: space.xs },
  snug: { paddingHorizontal: space.sm },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.line },
  quiet: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.dangerSoft },
  off: { backgroundColor: colors.sunken, borderColor: 'transparent' },
}));
