import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';
import { makeStyles, space } from './theme';

/** A titled card of rows, with a line between each. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Text variant="small" tone="muted" strong level={2}>
        {title}
      </Text>
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </Card>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: space.xxs },
  divided: { borderTopWidth: 1, borderColor: colors.line },
}));
