import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, radius, size, space } from './theme';

/** A shortcut to a value. Put several in a wrapping `Row`. */
export function Chip({
  label,
  icon,
  selected,
  ...rest
}: Action & { selected?: boolean }): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'text';
  const mark = selected ? Check : icon;
  return (
    <Tappable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={[styles.chip, selected && styles.selected]}
      {...rest}
    >
      {mark && <Icon icon={mark} tone={tone} size={14} />}
      <Text variant="small" strong tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
