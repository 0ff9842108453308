import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Line, Polyline } from 'react-native-svg';

import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { formatBrier, runningBrier } from '@/features/domain/brier';
import type { Decision } from '@/features/domain/calibration';
import { formatDayOf } from '@/utils/days';

import { Canvas, ChartLabel, useChartWidth, useLabelSize, useStrokes } from './chartParts';
import { AXIS_GAP, centring, labelWidth } from './labelLayout';

/** The plot's height, in lines of its labels. */
const PLOT_LINES = 8;
const RIGHT_MARGIN = 4;
const COIN_TOSS = 0.25;
/** More points than this can't be told apart on a phone. */
const MOST_POINTS = 120;

function dateAt(decisions: Decision[], index: number): string {
  const decision = decisions[index];
  return decision ? formatDayOf(decision.resolvedAt) : '';
}

/** The score as it stood after each check-in, evenly spaced. It needs two decisions or more. */
export function BrierTrend({ decisions }: { decisions: Decision[] }): ReactNode {
  const { colors } = useTheme();
  const strokes = useStrokes();
  const width = useChartWidth();
  const fontSize = useLabelSize();
  const left = labelWidth('0.00', fontSize) + AXIS_GAP;
  const scores = runningBrier(decisions);
  const last = scores.length - 1;
  const steps = Math.min(last, MOST_POINTS);
  const shown = Array.from(
    { length: steps + 1 },
    (_, step) => scores[Math.round((step * last) / steps)] ?? 0,
  );
  const top = Math.max(...shown) > 0.5 ? 1 : 0.5;
  const x = (step: number): number => left + ((width - left - RIGHT_MARGIN) * step) / steps;
  const y = (score: number): number => fontSize * (0.75 + PLOT_LINES * (1 - score / top));
  const half = Math.ceil(decisions.length / 2);
  const description =
    `Chart of your running Brier score: ${formatBrier(decisions.slice(0, half))} on ` +
    `${dateAt(decisions, half - 1)}, half way, and ${formatBrier(decisions)} on ${dateAt(decisions, last)}.`;

  return (
    <Card>
      <Text variant="small" strong level={2}>
        Brier score over time
      </Text>
      <Canvas
        width={width}
        height={y(0) + 0.75 * fontSize}
        description={description}
        testID="brier-trend"
      >
        {[0, COIN_TOSS, top].map((tick) => [
          <Line
            key={`line ${tick}`}
            x1={x(0)}
            x2={x(steps)}
            y1={y(tick)}
            y2={y(tick)}
            {...(tick === COIN_TOSS ? strokes.reference : strokes.grid)}
          />,
          <ChartLabel
            key={tick}
            x={left - AXIS_GAP}
            y={y(tick) + centring(fontSize)}
            textAnchor="end"
          >
            {tick.toFixed(2)}
          </ChartLabel>,
        ])}
        <Polyline
          points={shown.map((score, step) => `${x(step)},${y(score)}`).join(' ')}
          {...strokes.curve}
        />
        <Circle cx={x(steps)} cy={y(scores[last] ?? 0)} r={3.5} fill={colors.accent} />
      </Canvas>
      <Row wrap aria-hidden style={{ marginStart: left, rowGap: 0 }}>
        <Text variant="caption" tone="muted">
          {dateAt(decisions, 0)}
        </Text>
        <Text variant="caption" tone="muted" style={styles.lastDate}>
          {dateAt(decisions, last)}
        </Text>
      </Row>
      <Text variant="caption" tone="muted">
        After each check-in. Below the dashed line, you beat always saying 50%.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ lastDate: { marginStart: 'auto' } });
