import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { rowStyle } from './ListRow';
import { Tappable } from './Tappable';
import { makeStyles } from './theme';

interface CheckboxProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  accessibilityLabel?: string;
  testID?: string;
}

export function Checkbox({ label, detail, value, onChange, ...rest }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyle}
      {...rest}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon icon={Check} tone="onAccent" size={16} />}
      </View>
      <Labelled label={label} detail={detail} strong={false} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
