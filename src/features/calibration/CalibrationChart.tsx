import type { ReactNode } from 'react';
import { Circle, G, Line, Polyline } from 'react-native-svg';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { bucketLabel, hitRateInterval, type Bucket } from '@/features/domain/calibration';
import { FEWEST_FOR_VERDICT } from '@/features/domain/verdict';
import { percent } from '@/utils/text';

import { Canvas, ChartLabel, useChartWidth, useLabelSize, useStrokes } from './chartParts';
import { AXIS_GAP, centring, keptWithin, labelWidth, onLines } from './labelLayout';
import { Legend } from './Legend';

const TICKS = [0, 25, 50, 75, 100];
const COUNT_SCALE = 0.9;
const RIGHT_MARGIN = 16;
const BELOW_COUNTS = 20;
const TALLEST_PLOT = 320;
const DOT = { smallest: 3.5, largest: 10, fullAt: 25 };

/** Area grows with the count. A dot stays small until it holds many, however few the others hold. */
function dotRadius(count: number, mostInABucket: number): number {
  const share = count / Math.max(mostInABucket, DOT.fullAt);
  return Math.sqrt(DOT.smallest ** 2 + share * (DOT.largest ** 2 - DOT.smallest ** 2));
}

function describe(buckets: Bucket[], cameTrue: string): string {
  const points = buckets.map(
    ({ index, hits, count, hitRate }) =>
      `At ${bucketLabel(index)}, ${hits} of ${count} ${cameTrue}, ${percent(hitRate)}.`,
  );
  return `Chart of how often your calls ${cameTrue} against how sure you were. ${points.join(' ')}`;
}

interface CalibrationChartProps {
  buckets: Bucket[];
  /** What a call does when it is Right. */
  cameTrue: string;
}

export function CalibrationChart({ buckets, cameTrue }: CalibrationChartProps): ReactNode {
  const { colors } = useTheme();
  const strokes = useStrokes();
  const width = useChartWidth();
  const fontSize = useLabelSize();
  const countSize = COUNT_SCALE * fontSize;
  const lineHeight = 1.15 * fontSize;
  const left = labelWidth('100%', fontSize) + AXIS_GAP;
  const plotWidth = width - left - RIGHT_MARGIN;
  const plotHeight = Math.min(0.85 * plotWidth, TALLEST_PLOT);
  const x = (value: number): number => left + (plotWidth * value) / 100;
  // Each count stands over its dot, and a line lower if its neighbour is too near.
  const counts = onLines(
    buckets.map(({ meanConfidence, count }) =>
      keptWithin(
        { text: String(count), x: x(meanConfidence) },
        left - AXIS_GAP / 2,
        width,
        countSize,
      ),
    ),
    countSize,
  );
  const top = lineHeight * (Math.max(...counts.map(({ line }) => line)) + 1) + BELOW_COUNTS;
  const y = (value: number): number => top + plotHeight * (1 - value / 100);
  const everyTick = TICKS.map((tick) =>
    keptWithin({ text: `${tick}%`, x: x(tick) }, 0, width, fontSize),
  );
  const crowded = onLines(everyTick, fontSize).some(({ line }) => line > 0);
  const ticksBelow = everyTick.filter((_, position) => !crowded || position % 2 === 0);
  const tickBaseline = y(0) + AXIS_GAP + fontSize;
  const most = Math.max(...buckets.map(({ count }) => count));
  // A line through a handful of decisions would draw a trend that isn't there.
  const joined = buckets.reduce((sum, { count }) => sum + count, 0) >= FEWEST_FOR_VERDICT;

  return (
    <Card>
      <Text variant="small" strong level={2}>
        {`How often it ${cameTrue}`}
      </Text>
      <Canvas
        width={width}
        height={tickBaseline + centring(fontSize)}
        description={describe(buckets, cameTrue)}
        testID="calibration-chart"
      >
        {TICKS.map((tick) => (
          <G key={tick}>
            <Line x1={x(0)} x2={x(100)} y1={y(tick)} y2={y(tick)} {...strokes.grid} />
            <ChartLabel x={left - AXIS_GAP} y={y(tick) + centring(fontSize)} textAnchor="end">
              {`${tick}%`}
            </ChartLabel>
          </G>
        ))}
        {ticksBelow.map((tick) => (
          <ChartLabel key={tick.text} x={tick.x} y={tickBaseline}>
            {tick.text}
          </ChartLabel>
        ))}
        <Line x1={x(0)} y1={y(0)} x2={x(100)} y2={y(100)} {...strokes.reference} />
        <ChartLabel x={left - AXIS_GAP} y={lineHeight} textAnchor="end">
          n
        </ChartLabel>
        {counts.map((count, position) => (
          <ChartLabel
            key={position}
            fontSize={countSize}
            x={count.x}
            y={lineHeight * (count.line + 1)}
          >
            {count.text}
          </ChartLabel>
        ))}
        {buckets.map((bucket) => {
          const { low, high } = hitRateInterval(bucket);
          return (
            <Line
              key={bucket.index}
              x1={x(bucket.meanConfidence)}
              x2={x(bucket.meanConfidence)}
              y1={y(low)}
              y2={y(high)}
              {...strokes.interval}
            />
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
      <Text variant="caption" tone="muted" centered aria-hidden>
        How sure you said you were
      </Text>
      <Legend />
    </Card>
  );
}
