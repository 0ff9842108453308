import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Text as SvgText, type FillProps, type StrokeProps } from 'react-native-svg';

import { useTextScale } from '@/components/platform/textSize';
import { fonts, size, space, typeScale, useTheme } from '@/components/theme';

/** The screen's gutter, and a card's padding and edge. */
const INSET = space.lg + 15;

/** The room inside a card. It is worked out, not measured, so that a chart is drawn only once. */
export function useChartWidth(): number {
  return Math.min(useWindowDimensions().width, size.column) - 2 * INSET;
}

const LABEL_SIZE = typeScale.caption.size;
/** Beyond this, the labels would leave a small phone no room for the plot. */
const MOST_SCALE = 2;

/** The labels' font size. Text in a drawing does not follow the user's text size by itself. */
export function useLabelSize(): number {
  return LABEL_SIZE * Math.min(useTextScale(), MOST_SCALE);
}

export function useStrokes(): Record<
  'grid' | 'reference' | 'interval' | 'curve',
  StrokeProps & FillProps
> {
  const { line, outline, accent } = useTheme().colors;
  return {
    grid: { stroke: line },
    reference: { stroke: outline, strokeDasharray: '4 4' },
    interval: { stroke: accent, strokeOpacity: 0.3, strokeWidth: 6, strokeLinecap: 'round' },
    curve: { stroke: accent, strokeWidth: 1.5, strokeLinejoin: 'round', fill: 'none' },
  };
}

interface CanvasProps {
  width: number;
  height: number;
  /** Read out in place of the drawing. */
  description: string;
  children: ReactNode;
  testID: string;
}

export function Canvas({ width, height, description, children, testID }: CanvasProps): ReactNode {
  return (
    <View accessible role="img" aria-label={description} testID={testID}>
      <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

export function ChartLabel(props: ComponentProps<typeof SvgText>): ReactNode {
  const { muted } = useTheme().colors;
  const fontSize = useLabelSize();
  return (
    <SvgText
      fill={muted}
      fontFamily={fonts.regular}
      fontSize={fontSize}
      textAnchor="middle"
      {...props}
    />
  );
}
