import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { menuLabel } from './menuItem';
import { Text } from './Text';
import { space } from './theme';

interface MenuCardProps {
  title: string;
  onPress: () => void;
  onMenu: () => void;
  testID?: string;
  children: ReactNode;
}

/** A card that opens, with a menu button in its corner. The two are siblings, as buttons can't nest. */
export function MenuCard({ title, onMenu, children, ...card }: MenuCardProps): ReactNode {
  return (
    <View>
      <Card {...card}>
        <Text strong style={styles.title}>
          {title}
        </Text>
        {children}
      </Card>
      <IconButton
        icon={Ellipsis}
        tone="muted"
        label={menuLabel(title)}
        onPress={onMenu}
        style={styles.menu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: space.xxl },
  menu: { position: 'absolute', top: space.xs, right: space.xs },
});
