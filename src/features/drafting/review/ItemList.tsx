import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { menuLabel } from '@/components/menuItem';
import { Column, Row } from '@/components/Stack';
import { makeStyles, space } from '@/components/theme';

interface ItemListProps<Item> {
  items: Item[];
  heading: (item: Item) => ReactNode;
  /** Under the heading, across the whole card. */
  body?: (item: Item) => ReactNode;
  onMenu: (id: string) => void;
  itemTestID: string;
}

/** A card of items, each with a menu. */
export function ItemList<Item extends { id: string; title: string }>({
  items,
  heading,
  body,
  onMenu,
  itemTestID,
}: ItemListProps<Item>): ReactNode {
  const styles = useStyles();
  if (items.length === 0) return null;
  return (
    <Card style={styles.card}>
      {items.map((item, at) => (
        <View key={item.id} testID={itemTestID} style={at > 0 && styles.divided}>
          <Row gap="xxs" style={styles.line}>
            <Column gap="xs" fill style={styles.heading}>
              {heading(item)}
            </Column>
            <IconButton
              icon={Ellipsis}
              tone="muted"
              label={menuLabel(item.title)}
              onPress={() => onMenu(item.id)}
            />
          </Row>
          {body?.(item)}
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: space.xxs },
  divided: { borderTopWidth: 1, borderColor: colors.line },
  line: { marginEnd: -space.md },
  heading: { paddingVertical: space.sm, alignItems: 'flex-start' },
}));
