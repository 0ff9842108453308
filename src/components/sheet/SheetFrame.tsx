import BottomSheet, {
  BottomSheetFooter,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { use, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, radius, size, space } from '../theme';
import { PinnedFooterContext, SheetContentContext, SheetContext } from './context';
import { SheetScroll } from './SheetScroll';

// Reanimated skips the motion by itself under Reduce Motion.
const MOTION = { duration: 180 };

interface SheetFrameProps {
  swipeToClose: boolean;
  onSwipedAway: () => void;
}

/** The sliding panel. Content comes by context, so a change to it does not re-render the panel. */
export function SheetFrame({ swipeToClose, onSwipedAway }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const top = insets.top + space.lg;
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={MOTION}
      enablePanDownToClose={swipeToClose}
      // With a mouse, dragging the content selects text.
      enableContentPanningGesture={Platform.OS !== 'web'}
      keyboardBlurBehavior="restore"
      // After a resize the library won't move a sheet to its very top, so a point is left spare.
      topInset={top - 1}
      maxDynamicContentSize={height - top}
      containerStyle={{ marginHorizontal: Math.max(0, (width - size.column) / 2) }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      footerComponent={Footer}
      onClose={onSwipedAway}
    >
      <SheetScroll style={[styles.content, { paddingBottom: space.lg + insets.bottom }]}>
        <Content />
      </SheetScroll>
    </BottomSheet>
  );
}

function Content(): ReactNode {
  return use(SheetContentContext);
}

function Footer(position: BottomSheetFooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const buttons = use(PinnedFooterContext);
  if (!buttons) return null;
  return (
    <BottomSheetFooter {...position}>
      <View style={[styles.footer, { paddingBottom: space.lg + insets.bottom }]}>{buttons}</View>
    </BottomSheetFooter>
  );
}

function Backdrop({ animatedIndex }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  const requestClose = use(SheetContext);
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 0.55], 'clamp'),
  }));
  const closeOnceOpen = (): void => {
    // The second half of a double tap lands here while the sheet is still rising.
    if (animatedIndex.get() > -0.01) requestClose?.();
  };
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
      <Pressable accessible={false} tabIndex={-1} onPress={closeOnceOpen} style={styles.scrim} />
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors }) => ({
  content: { gap: space.md, paddingHorizontal: space.lg },
  footer: { paddingTop: space.sm, paddingHorizontal: space.lg, backgroundColor: colors.surface },
  scrim: { flex: 1, backgroundColor: colors.scrim, cursor: 'auto' },
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
}));
