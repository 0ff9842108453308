import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';

interface PartHeadingProps {
  title: string;
  action?: Pick<
    Parameters<typeof Button>[0],
    'label' | 'accessibilityLabel' | 'icon' | 'onPress' | 'disabledReason'
  >;
  children?: ReactNode;
}

/** The line above a part of the review, with a hint or a button at its end. */
export function PartHeading({ title, action, children }: PartHeadingProps): ReactNode {
  return (
    <Row wrap style={styles.line}>
      <Text variant="small" tone="muted" strong level={2}>
        {title}
      </Text>
      {children}
      {action && (
        <View style={styles.action}>
          <Button variant="quiet" compact {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between', marginTop: space.xs },
  // Its touch area overhangs, so that the line is no taller than its words.
  action: { marginTop: -space.sm, marginBottom: -space.xs, marginEnd: -space.sm, flexShrink: 1 },
});
