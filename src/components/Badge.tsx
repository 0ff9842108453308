import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface BadgeProps {
  label: string;
  tone?: 'muted' | 'accent' | 'danger' | 'positive';
  icon?: LucideIcon;
  testID?: string;
}

export function Badge({ label, tone = 'muted', icon, testID }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.badge, styles[tone]]}>
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} strong>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  muted: { backgroundColor: colors.sunken },
  accent: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: colors.dangerSoft },
  positive: { backgroundColor: colors.positiveSoft },
}));
