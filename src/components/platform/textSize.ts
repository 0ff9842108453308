import { useWindowDimensions } from 'react-native';

/** A font size or line height that follows the user's text size. Phones scale these themselves. */
export function textSize(points: number): number {
  return points;
}

/** The user's text size, 1 by default, for layouts that must grow with their text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
