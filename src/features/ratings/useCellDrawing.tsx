import { useState, type ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- A cell is one native view: hundreds are mounted.
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';

import {
  makeStyles,
  PRESSED_OPACITY,
  radius,
  size,
  typeScale,
  typography,
  type ScaleStep,
} from '@/components/theme';
import type { Rating } from '@/features/domain/ratings';
import { RATING_MARKS } from '@/features/vocabulary/ratingMarks';

const LINE = typeScale.heading.line;
const PADDING = (size.target - LINE) / 2;
const DASHED = { borderWidth: 1, borderStyle: 'dashed', paddingVertical: PADDING - 1 } as const;

/** With no fill, a strong step needs the ink of its weak one. */
const UNFILLED: Record<ScaleStep, ScaleStep> = {
  strongPositive: 'positive',
  positive: 'positive',
  neutral: 'neutral',
  negative: 'negative',
  strongNegative: 'negative',
};

export interface CellDrawing extends Pick<TextProps, 'style' | 'testID' | 'role'> {
  /** Without one the cell is empty. A suggestion is an outline, and only a judgement is filled. */
  rating: Rating | undefined;
  /** What it reads aloud. Without one, screen readers skip it, so label what holds it. */
  label?: string;
  onPress?: () => void;
  /** It counts for nothing: its row is ruled out, or its evidence set aside. */
  greyed?: boolean;
  /** It is the one being rated, or the one chosen. */
  ringed?: boolean;
}

export function cellHeight(textScale: number): number {
  return size.target + LINE * Math.max(0, textScale - 1);
}

/** `RatingCell` as a hook, for a cell that follows a store and must render as one component. */
export function useCellDrawing({
  rating,
  label,
  onPress,
  greyed,
  ringed,
  style,
  ...rest
}: CellDrawing): ReactElement {
  const styles = useStyles();
  const looks = useLooks();
  const [pressed, setPressed] = useState(false);
  const mark = rating && RATING_MARKS[rating.value];
  const step = greyed ? 'neutral' : mark?.step;
  const look = rating ? looks[`${step}${rating.suggested ? 'Suggested' : ''}`] : styles.empty;

  const [down, up] = [(): void => setPressed(true), (): void => setPressed(false)];
  // Text hears of a press on a phone, and of a pointer in a browser.
  const button = onPress && {
    onPress,
    onPressIn: down,
    onPressOut: up,
    onPointerDown: down,
    onPointerUp: up,
    onPointerLeave: up,
  };
  return (
    <Text
      // iOS goes on speaking a text's old label until the text itself changes.
      key={Platform.OS === 'ios' ? label : undefined}
      role={label ? (onPress ? 'button' : 'img') : undefined}
      aria-label={label}
      aria-hidden={label ? undefined : true}
      suppressHighlighting
      style={[styles.cell, look, ringed && styles.ringed, pressed && styles.pressed, style]}
      {...button}
      {...rest}
    >
      {mark?.glyph}
    </Text>
  );
}

const useLooks = makeStyles(({ scale }) => {
  const looks: Record<string, TextStyle> = {};
  for (const [step, { fill, glyph }] of Object.entries(scale)) {
    const ink = scale[UNFILLED[step as ScaleStep]].glyph;
    looks[step] = { backgroundColor: fill, color: glyph };
    looks[`${step}Suggested`] = { ...DASHED, borderColor: ink, color: ink };
  }
  return looks;
});

const useStyles = makeStyles(({ colors }) => ({
  cell: {
    ...typography.heading,
    // The spacing keeps two minus signs from reading as one dash.
    letterSpacing: 1,
    textAlign: 'center',
    minHeight: size.target,
    paddingVertical: PADDING,
    borderRadius: radius.sm,
    userSelect: 'none',
  },
  empty: { ...DASHED, borderColor: colors.outline },
  ringed: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 1, outlineColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
}));
