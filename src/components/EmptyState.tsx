import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  /** Buttons, stacked under the words. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({ icon, title, message, children, testID }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column testID={testID} style={styles.frame}>
      <View style={styles.halo}>
        <Icon icon={icon} tone="accent" size={26} />
      </View>
      <Text variant="title" level={2} centered>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" centered>
          {message}
        </Text>
      ) : null}
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    paddingVertical: space.xl,
  },
  halo: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  actions: { marginTop: space.sm },
}));
