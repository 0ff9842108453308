import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { Tappable } from './Tappable';
import { radius, size, space } from './theme';
import type { PressHandler } from './useSinglePress';

export interface ListRowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  onPress?: PressHandler;
  /** Replaces the chevron of a row that can be pressed; `null` removes it. */
  trailing?: ReactNode;
  danger?: boolean;
  /** Disables the row and shows why in place of `detail`. */
  disabledReason?: string;
  testID?: string;
}

export function ListRow({
  label,
  detail,
  icon,
  onPress,
  trailing,
  danger,
  disabledReason,
  testID,
}: ListRowProps): ReactNode {
  const tone = disabledReason ? 'muted' : danger ? 'danger' : undefined;
  const chevron = onPress && <Icon icon={ChevronRight} tone="muted" size={18} />;
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? 'muted'} />}
      <Labelled label={label} detail={disabledReason ?? detail} tone={tone} />
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} disabled={Boolean(disabledReason)} testID={testID} style={rowStyle}>
      {content}
    </Tappable>
  ) : (
    <View testID={testID} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingVertical: 10,
    borderRadius: radius.sm,
  },
});

export const rowStyle = styles.row;
