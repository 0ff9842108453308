import {
  BottomSheetScrollView,
  useBottomSheetInternal,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { View, type ScrollView, type ViewProps } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';

import { focusedField } from '../platform/keyboard';
import { space } from '../theme';

/** A sheet changes its height over many frames. */
const SETTLE_MS = 80;
/** Room for the field's hint or error. */
const CLEARANCE = space.xxl;

/**
 * Keeps the focused field in view. The keyboard shortens a tall sheet from below, and neither
 * system knows of the buttons that are pinned over its end.
 */
export function SheetScroll(props: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const scroll = useRef<ScrollView & BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const { animatedLayoutState } = useBottomSheetInternal();

  // The library measures the gap beneath the sheet once, perhaps before the portal has moved it out
  // of a scrolled screen, and takes that off the keyboard's height. There is never a gap.
  useAnimatedReaction(
    () => animatedLayoutState.get().containerOffset,
    (offset) => {
      if (!offset.bottom) return;
      const containerOffset = { ...offset, bottom: 0 };
      animatedLayoutState.set({ ...animatedLayoutState.get(), containerOffset });
    },
  );

  const reveal = (): void => {
    const field = focusedField();
    const frame = scroll.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!field || !frame || !content.current?.contains(field)) return;
    // Negative in a sheet that has no footer.
    const footer = Math.max(0, animatedLayoutState.get().footerHeight);
    const covered = field.getBoundingClientRect().bottom + CLEARANCE - (frame.bottom - footer);
    const offset = frame.top - content.current.getBoundingClientRect().top;
    if (covered > 0) scroll.current?.scrollTo({ y: offset + covered });
  };
  const revealOnceSettled = (): void => {
    clearTimeout(settling.current);
    settling.current = setTimeout(reveal, SETTLE_MS);
  };

  return (
    <BottomSheetScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onLayout={revealOnceSettled}
      onContentSizeChange={revealOnceSettled}
    >
      <View ref={content} {...props} />
    </BottomSheetScrollView>
  );
}
