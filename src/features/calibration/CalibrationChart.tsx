import type { ReactNode } from 'react';
import { Circle, G, Line, Polyline } from 'react-native-svg';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { bucketLabel, hitRateInterval, type Bucket } from '@/features/journal/calibration';
import { FEWEST_FOR_VERDICT } from '@/features/journal/verdict';
import { percent } from '@/utils/text';

import { Canvas, ChartLabel, useChartWidth, useStrokes } from './chartParts';
import { Legend } from './Legend';

const TICKS = [0, 25, 50, 75, 100];
const MARGIN = { left: 44, right: 16, top: 34, bottom: 46 };
const TALLEST_PLOT = 320;
const COUNT_SPACING = 9;
const DOT = { smallest: 3.5, largest: 10, fullAt: 25 };

/** Area grows with the count. A dot stays small until it holds many, however few the others hold. */
function dotRadius(count: number, mostInABucket: number): number {
  const share = count / Math.max(mostInABucket, DOT.fullAt);
  return Math.sqrt(DOT.smallest ** 2 + share * (DOT.largest ** 2 - DOT.smallest ** 2));
}

/** Where each count is written, in percent: over its dot, or to the left if the next is too near. */
function countColumns(buckets: Bucket[]): number[] {
  return buckets.reduceRight<number[]>(
    (columns, { meanConfidence }) => [
      Math.min(meanConfidence, (columns[0] ?? Infinity) - COUNT_SPACING),
      ...columns,
    ],
    [],
  );
}

function describe(buckets: Bucket[]): string {
  const points = buckets.map(
    ({ index, hits, count, hitRate }) =>
      `At ${bucketLabel(index)}, right ${hits} of ${count}, ${percent(hitRate)}.`,
  );
  return `Chart of how often you were right against how sure you were. ${points.join(' ')}`;
}

export function CalibrationChart({ buckets }: { buckets: Bucket[] }): ReactNode {
  const { colors } = useTheme();
  const strokes = useStrokes();
  const width = useChartWidth();
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const plotHeight = Math.min(0.85 * plotWidth, TALLEST_PLOT);
  const x = (value: number): number => MARGIN.left + (plotWidth * value) / 100;
  const y = (value: number): number => MARGIN.top + plotHeight * (1 - value / 100);
  const most = Math.max(...buckets.map(({ count }) => count));
  const columns = countColumns(buckets);
  // A line through a handful of decisions would draw a trend that isn't there.
  const joined = buckets.reduce((sum, { count }) => sum + count, 0) >= FEWEST_FOR_VERDICT;

  return (
    <Card>
      <Text variant="small" strong level={2}>
        How often you were right
      </Text>
      <Canvas
        width={width}
        height={MARGIN.top + plotHeight + MARGIN.bottom}
        description={describe(buckets)}
        testID="calibration-chart"
      >
        {TICKS.map((tick) => (
          <G key={tick}>
            <Line x1={x(0)} x2={x(100)} y1={y(tick)} y2={y(tick)} {...strokes.grid} />
            <ChartLabel x={x(0) - 11} y={y(tick) + 4} textAnchor="end">{`${tick}%`}</ChartLabel>
            <ChartLabel x={x(tick)} y={y(0) + 23}>{`${tick}%`}</ChartLabel>
          </G>
        ))}
        <ChartLabel x={x(50)} y={y(0) + 42}>
          How sure you said you were
        </ChartLabel>
        <Line x1={x(0)} y1={y(0)} x2={x(100)} y2={y(100)} {...strokes.reference} />
        <ChartLabel x={x(0) - 11} y={14} textAnchor="end">
          n
        </ChartLabel>
        {buckets.map((bucket, position) => {
          const { index, count, meanConfidence } = bucket;
          const { low, high } = hitRateInterval(bucket);
          return (
            <G key={index}>
              <ChartLabel x={x(columns[position] ?? 0)} y={14} fontSize={most < 1000 ? 11 : 8}>
                {String(count)}
              </ChartLabel>
              <Line
                x1={x(meanConfidence)}
                x2={x(meanConfidence)}
                y1={y(low)}
                y2={y(high)}
                {...strokes.interval}
              />
            </G>
          );
        })}
        {joined && (
          <Polyline
            points={buckets.map((each) => `${x(each.meanConfidence)},${y(each.hitRate)}`).join(' ')}
            {...strokes.curve}
          />
        )}
        {buckets.map(({ index, count, meanConfidence, hitRate }) => (
          <Circle
            key={index}
            cx={x(meanConfidence)}
            cy={y(hitRate)}
            r={dotRadius(count, most)}
            fill={colors.accent}
            stroke={colors.surface}
          />
        ))}
      </Canvas>
      <Legend />
    </Card>
  );
}
