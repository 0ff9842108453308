import { NavigationContext } from 'expo-router/react-navigation';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLatest } from '@/utils/useLatest';

import { ActionRow, InActionRow } from '../ActionRow';
import { IconButton } from '../IconButton';
import { shieldLastTap } from '../platform/lastTap';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { size, space } from '../theme';
import { PinnedFooterContext, SheetContentContext, SheetContext } from './context';
import { SheetFrame } from './SheetFrame';
import { SheetLayer } from './SheetLayer';

/** Buttons that need more of the screen's height than this scroll with the content. */
const MOST_PINNED = 0.2;

export interface BaseSheetProps {
  title: string;
  /** Must unmount the sheet: it is open for as long as it is mounted. */
  onClose: () => void;
  /** Takes the place of `onClose` when another screen comes, as on a tapped reminder. */
  onLeave?: () => void;
  /** Takes the title's place beside Close. The title is then only spoken. */
  header?: ReactNode;
  /** Buttons that stay under the thumb while the content scrolls. They wrap when narrow. */
  footer?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

export function BaseSheet({
  title,
  onClose,
  onLeave = onClose,
  header,
  footer,
  children,
  testID,
  swipeToClose = true,
}: BaseSheetProps & { swipeToClose?: boolean }): ReactNode {
  // One lasting callback, or the frame would re-render whenever its owner does.
  const requestClose = useLatest(onClose);

  // A sheet covers the whole app, so it must not outstay the screen that opened it.
  const navigation = use(NavigationContext);
  const leave = useEffectEvent(onLeave);
  useEffect(() => navigation?.addListener('blur', () => leave()), [navigation]);

  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, []);

  const [footerHeight, setFooterHeight] = useState<number>(size.control);
  const pinned = footerHeight <= useWindowDimensions().height * MOST_PINNED;
  const buttons = footer ? (
    <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      <ActionRow>{footer}</ActionRow>
    </View>
  ) : null;

  const content = (
    <InActionRow value={false}>
      <Row style={styles.header}>
        <Column fill style={styles.title}>
          {header ?? (
            <Text variant="title" level={2}>
              {title}
            </Text>
          )}
        </Column>
        <IconButton icon={X} tone="muted" label="Close" onPress={requestClose} />
      </Row>
      {children}
      {/* The library's own allowance for a footer does not resize the sheet in a browser. */}
      {pinned && buttons ? <View style={{ height: footerHeight }} /> : buttons}
    </InActionRow>
  );

  return (
    <SheetContentContext value={content}>
      <PinnedFooterContext value={pinned ? buttons : null}>
        <SheetLayer label={title} requestClose={requestClose} testID={testID}>
          <SheetContext value={requestClose}>
            <SheetFrame swipeToClose={swipeToClose} onSwipedAway={requestClose} />
          </SheetContext>
        </SheetLayer>
      </PinnedFooterContext>
    </SheetContentContext>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', marginEnd: -10, marginBottom: -space.xs },
  title: { alignSelf: 'center' },
});
