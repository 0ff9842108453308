import { useWindowDimensions, type TextStyle } from 'react-native';

/** A font size or line height that follows the user's text size. Phones scale these themselves. */
export function textSize(points: number): number {
  return points;
}

/** The style that enforces `maxFontSizeMultiplier`. Phones need none. */
export function capTextSize(_type: TextStyle, _multiplier: number): TextStyle | undefined {
  return undefined;
}

/** The user's text size, 1 by default, for layouts that must grow with their text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
