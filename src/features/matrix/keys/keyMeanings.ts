import { RATING_VALUES, type RatingValue } from '@/features/domain/ratings';

/** Takes a name such as `3`, `ArrowLeft` or `Mod+z`, and returns whether it used the key. */
export type KeyHandler = (key: string) => boolean;
export type KeyOwner = 'screen' | 'sheet';

export const UNDO_KEY = 'Mod+z';
export const REDO_KEYS = ['Mod+Shift+z', 'Mod+y'];
export const CLEAR_KEYS = ['Backspace', 'Delete'];

/** 1 to 5 run from Strongly against to Strongly for, and 6 is Not applicable. */
export function ratingForKey(key: string): RatingValue | undefined {
  return RATING_VALUES[Number(key) - 1];
}
