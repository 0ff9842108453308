import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
// React Native's own would lose its drags to the sheet.
import { ScrollView } from 'react-native-gesture-handler';

/** Calls `listener` each time that the words change, until the returned function is called. */
export type OnTurn = (listener: () => void) => () => void;

/** A part of the prompt that scrolls its overflow, and shows new words from their start. */
export function PromptScroll({
  onTurn,
  ...rest
}: ScrollViewProps & { onTurn?: OnTurn }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  useEffect(
    () =>
      onTurn?.(() => {
        if (offset.current !== 0) scroll.current?.scrollTo({ y: 0, animated: false });
      }),
    [onTurn],
  );
  return (
    <ScrollView
      ref={scroll}
      nestedScrollEnabled
      persistentScrollbar
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      {...rest}
    />
  );
}
