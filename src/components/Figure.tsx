import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Labelled } from './Labelled';
import { Row } from './Stack';
import { Text } from './Text';

interface FigureProps {
  value: string;
  label: string;
  detail: string;
  /** On the value alone. */
  testID?: string;
}

/** A large number beside what it means, or above it when the text is large. */
export function Figure({ value, label, detail, testID }: FigureProps): ReactNode {
  return (
    <Row wrap gap="md">
      <Text variant="display" testID={testID} style={styles.value}>
        {value}
      </Text>
      <Row style={styles.words}>
        <Labelled label={label} detail={detail} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A decimal point would otherwise touch a 4.
  value: { letterSpacing: 1 },
  words: { flexGrow: 1, flexBasis: 160 },
});
