import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { typeScale } from '@/components/theme';

/** The sheet's own labels grow no more than this, to leave its room to the person's words. */
export const LARGEST_LABEL_SCALE = 1.3;

/** The gap above a sheet, its handle, its header and its bottom padding. */
const FRAME_HEIGHT = 112;
/** On a phone held sideways there is less than this, and the whole sheet scrolls. */
const LEAST_ROOM = 340;

/** At large text a title may be cut to this, and the top of its next line shows that it scrolls. */
export function leastTitleHeight(textScale: number): number {
  return typeScale.heading.line * textScale * (textScale > LARGEST_LABEL_SCALE ? 1.4 : 1);
}

/** How tall a sheet's content can be without scrolling. */
export function useSheetRoom(): number {
  const { top, bottom } = useSafeAreaInsets();
  return Math.max(LEAST_ROOM, useWindowDimensions().height - top - bottom - FRAME_HEIGHT);
}
