import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Action } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './Stack';
import { Text } from './Text';
import { space } from './theme';
import type { PressHandler } from './useSinglePress';

const LOOKS = {
  info: { card: 'plain', icon: Info, iconTone: 'accent' },
  warning: { card: 'danger', icon: TriangleAlert, iconTone: 'danger' },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof LOOKS;
  icon?: LucideIcon;
  action?: Action;
  onDismiss?: PressHandler;
  children?: ReactNode;
  testID?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
  children,
  testID,
}: NoticeProps): ReactNode {
  const look = LOOKS[tone];
  return (
    <Card tone={look.card} testID={testID} style={styles.card}>
      <Icon icon={icon ?? look.icon} tone={look.iconTone} size={18} />
      <Column gap="xxs" fill>
        {title ? <Text strong>{title}</Text> : null}
        <Text variant="small">{message}</Text>
        {children}
        {action && <Button variant="quiet" compact style={styles.action} {...action} />}
      </Column>
      {onDismiss && (
        <IconButton
          icon={X}
          tone="muted"
          label="Dismiss"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Card>
  );
}

// The buttons' touch areas overhang the padding, so that their words line up with the text.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  action: {
    alignSelf: 'flex-start',
    marginStart: -9,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  dismiss: { margin: -space.md, marginStart: -space.sm },
});
