import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Span, Text } from '@/components/Text';
import { space } from '@/components/theme';

/** A pasted list as it will be added. */
export function ListPreview({ titles }: { titles: string[] }): ReactNode {
  return (
    <Card testID="list-preview">
      <Text variant="small" tone="muted">
        Preview
      </Text>
      <ScrollView
        tabIndex={0}
        nestedScrollEnabled
        style={styles.list}
        contentContainerStyle={styles.items}
      >
        {titles.map((title, index) => (
          <Text key={index} variant="small">
            <Span tone="muted">{`${index + 1}  `}</Span>
            {title}
          </Text>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 180 }, items: { gap: space.xs } });
