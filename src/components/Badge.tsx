import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface BadgeProps {
  label: string;
  tone?: 'muted' | 'accent' | 'danger';
  testID?: string;
}

export function Badge({ label, tone = 'muted', testID }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.badge, styles[tone]]}>
      <Text variant="caption" tone={tone} strong>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  muted: { backgroundColor: colors.sunken },
  accent: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: colors.dangerSoft },
}));
