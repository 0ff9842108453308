import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { radius, size, type Tone } from './theme';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  tone?: Tone;
  disabled?: boolean;
  style?: ViewStyle;
}

/** A button whose `label` is only spoken. */
export function IconButton({ icon, label, tone, style, ...rest }: IconButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, rest.disabled && styles.off, style]}
      {...rest}
    >
      <Icon icon={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  off: { opacity: 0.35 },
});
