import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Span, Text } from '@/components/Text';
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
          <Text key={index} variant="small" style={styles.item}>
            <Span tone="muted">{`${index + 1}  `}</Span>
            {title}
          </Text>
        ))}
      </InnerScroll>
    </Card>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 180 }, item: { marginBottom: space.xs } });
