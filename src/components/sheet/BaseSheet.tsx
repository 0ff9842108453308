import { NavigationContext } from 'expo-router/react-navigation';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionRow, InActionRow } from '../ActionRow';
import { IconButton } from '../IconButton';
import { SheetLayer } from '../platform/SheetLayer';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { space } from '../theme';
import { SheetContentContext, SheetContext } from './context';
import { SheetFrame } from './SheetFrame';

export interface BaseSheetProps {
  title: string;
  /** Must unmount the sheet: it is open for as long as it is mounted. */
  onClose: () => void;
  /** Takes the title's place beside Close. The title is then only spoken. */
  header?: ReactNode;
  /** Buttons under the content. They wrap when narrow. */
  footer?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

export function BaseSheet({
  title,
  onClose,
  header,
  footer,
  children,
  testID,
  swipeToClose = true,
}: BaseSheetProps & { swipeToClose?: boolean }): ReactNode {
  // One lasting callback, or the frame would re-render whenever its owner does.
  const latestOnClose = useRef(onClose);
  useLayoutEffect(() => {
    latestOnClose.current = onClose;
  });
  const requestClose = (): void => latestOnClose.current();

  // A sheet covers the whole app, so it must not outstay the screen that opened it.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => latestOnClose.current()), [navigation]);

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
      {footer ? <ActionRow>{footer}</ActionRow> : null}
    </InActionRow>
  );

  return (
    <SheetLayer label={title} onRequestClose={requestClose} testID={testID}>
      <SheetContext value={requestClose}>
        <SheetContentContext value={content}>
          <SheetFrame swipeToClose={swipeToClose} onSwipedAway={requestClose} />
        </SheetContentContext>
      </SheetContext>
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', marginEnd: -10, marginBottom: -space.xs },
  title: { alignSelf: 'center' },
});
