import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';

import { InnerScroll } from '../InnerScroll';

/** A pasted list as it will be added. */
export function ListPreview({ titles }: { titles: string[] }): ReactNode {
  return (
    <Card testID="list-preview">
      <Text variant="small" tone="muted">
        Preview
      </Text>
      <InnerScroll style={styles.list}>
        {titles.map((title, index) => (
          <Row key={index} style={styles.item}>
            <Text variant="small" tone="muted" style={styles.number}>
              {index + 1}
            </Text>
            <Text variant="small">{title}</Text>
          </Row>
        ))}
      </InnerScroll>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 180 },
  item: { alignItems: 'flex-start', marginBottom: space.xs },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
