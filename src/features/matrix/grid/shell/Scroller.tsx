import {
  createContext,
  startTransition,
  use,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Animated,
  ScrollView,
  useAnimatedValue,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import Reanimated, { LinearTransition, useReducedMotion } from 'react-native-reanimated';

import { makeStyles } from '@/components/theme';
import { useLatest } from '@/utils/useLatest';

import { firstColumnAt, GLIDE_MS, rowsBetween, scrollToShow } from '../geometry';
import type { RowFrameProps, ScrollerProps } from './types';

const COLUMN_HEADINGS = [1];
// Reanimated skips it under Reduce Motion.
const GLIDE = LinearTransition.duration(GLIDE_MS);

const RowContext = createContext<{
  scrollX: Animated.Value;
  onHeight: (id: string, height: number) => void;
} | null>(null);

/**
 * One horizontal scroll holds every row. The headings follow it on the UI thread; JavaScript hears
 * of scrolling only to choose the cells to mount.
 */
export function Scroller({
  ref,
  label,
  columns,
  rowIds,
  above,
  rowAxis,
  below,
  columnHeadings,
  children,
  onView,
}: ScrollerProps): ReactNode {
  const styles = useStyles();
  const across = useRef<ScrollView>(null);
  const scrollX = useAnimatedValue(0);
  const animated = !useReducedMotion();
  const [rowHeights] = useState(() => new Map<string, number>());
  const place = useRef({ left: 0, top: 0, rowsTop: 0, width: 0, height: 0 });

  const moved = (change: Partial<typeof place.current>): void => {
    const { left, top, rowsTop, width, height } = Object.assign(place.current, change);
    if (height === 0) return;
    const heights = rowIds.map((id) => rowHeights.get(id) ?? 0);
    const rows = rowsBetween(heights, top - rowsTop, top - rowsTop + height);
    startTransition(() => onView({ width, column: firstColumnAt(left, columns), rows }));
  };
  const onHeight = useLatest((id: string, height: number): void => {
    rowHeights.set(id, height);
    if (rowIds.every((each) => rowHeights.has(each))) moved({});
  });

  const onScrollAcross = useLatest(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    moved({ left: nativeEvent.contentOffset.x }),
  );

  useImperativeHandle(ref, () => ({
    showColumn: (column) =>
      across.current?.scrollTo({ x: scrollToShow(column, place.current.left, columns), animated }),
  }));

  const following = { transform: [{ translateX: Animated.multiply(scrollX, -1) }] };
  return (
    <ScrollView
      testID="matrix"
      stickyHeaderIndices={COLUMN_HEADINGS}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => moved({ top: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent: { layout } }) =>
        moved({ width: layout.width, height: layout.height })
      }
    >
      <View>{above}</View>
      <View style={styles.headings}>
        <Animated.View
          testID="column-headings"
          style={[{ width: columns.contentWidth }, following]}
        >
          {columnHeadings}
        </Animated.View>
      </View>
      {rowAxis}
      <Animated.ScrollView
        ref={across}
        testID="matrix-rows"
        aria-label={label}
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
          useNativeDriver: true,
          listener: onScrollAcross,
        })}
        onLayout={({ nativeEvent }) => moved({ rowsTop: nativeEvent.layout.y })}
      >
        <View style={{ width: columns.contentWidth }}>
          <RowContext value={{ scrollX, onHeight }}>{children}</RowContext>
        </View>
      </Animated.ScrollView>
      {below}
    </ScrollView>
  );
}

export function RowFrame({
  id,
  highlighted,
  heading,
  viewWidth,
  children,
}: RowFrameProps): ReactNode {
  const styles = useStyles();
  const grid = use(RowContext);
  return (
    <Reanimated.View
      testID={`row-${id}`}
      layout={GLIDE}
      onLayout={({ nativeEvent }) => grid?.onHeight(id, nativeEvent.layout.height)}
      style={[styles.row, highlighted && styles.highlighted]}
    >
      <Animated.View
        testID={`pinned-${id}`}
        style={{ width: viewWidth, transform: [{ translateX: grid?.scrollX ?? 0 }] }}
      >
        {heading}
      </Animated.View>
      {children}
    </Reanimated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  headings: { overflow: 'hidden', backgroundColor: colors.background },
  row: { borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.background },
  highlighted: { backgroundColor: colors.surface },
}));
