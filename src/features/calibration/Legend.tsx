import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';

import { useStrokes } from './chartParts';

export function Legend(): ReactNode {
  const strokes = useStrokes();
  return (
    <Row wrap aria-hidden style={styles.legend}>
      <Row gap="xs">
        <Svg width={16} height={16}>
          <Line x1={1} y1={15} x2={15} y2={1} {...strokes.reference} />
        </Svg>
        <Text variant="caption" tone="muted">
          Perfect calibration
        </Text>
      </Row>
      <Row gap="xs">
        <Svg width={10} height={16}>
          <Line x1={5} y1={3} x2={5} y2={13} {...strokes.interval} />
        </Svg>
        <Text variant="caption" tone="muted">
          95% interval
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: space.lg, marginTop: space.xs },
});
