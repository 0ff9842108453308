import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '../theme';

/** Only the picture of a switch: the row around it is the control. */
export function SwitchMark({ on }: { on: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={on}
        trackColor={{ true: colors.accent, false: colors.outline }}
        ios_backgroundColor={colors.outline}
        thumbColor={on ? colors.onAccent : colors.surface}
      />
    </View>
  );
}
