import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The sheet's own labels grow no more than this, to leave its room to the person's words. */
export const LARGEST_LABEL_SCALE = 1.3;

/** The gap above a sheet, its handle, its header and its bottom padding. */
const FRAME_HEIGHT = 112;
/** On a phone held sideways there is less than this, and the whole sheet scrolls. */
const LEAST_ROOM = 340;

/** How tall a sheet's content can be without scrolling. */
export function useSheetRoom(): number {
  const { top, bottom } = useSafeAreaInsets();
  return Math.max(LEAST_ROOM, useWindowDimensions().height - top - bottom - FRAME_HEIGHT);
}
