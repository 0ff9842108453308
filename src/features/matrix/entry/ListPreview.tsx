import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ShowMore } from '@/components/ShowMore';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';

/** A pasted list as it will be added. */
export function ListPreview({ titles }: { titles: string[] }): ReactNode {
  return (
    <Card testID="list-preview">
      <Text variant="small" tone="muted">
        Preview
      </Text>
      <ShowMore items={titles}>
        {(shown) =>
          shown.map((title, index) => (
            <Row key={index} style={styles.item}>
              <Text variant="small" tone="muted" style={styles.number}>
                {index + 1}
              </Text>
              <Text variant="small">{title}</Text>
            </Row>
          ))
        }
      </ShowMore>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
