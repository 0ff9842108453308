import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionRow } from './ActionRow';
import { goBack } from './goBack';
import { AboveKeyboard, KeyboardScroll } from './platform/keyboard';
import { shieldLastTap } from './platform/lastTap';
import { Page } from './platform/Page';
import { ScreenHeader } from './ScreenHeader';
import { makeStyles, readableColumn, space } from './theme';

interface ScreenProps {
  /** Also the browser tab's title, which enters its history: never the user's own text. */
  title: string;
  /** One of the tabs: a large title and no Back. */
  tab?: boolean;
  onBack?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Buttons under the thumb. They wrap when narrow. */
  footer?: ReactNode;
  /** `false` gives a bare body that fills the screen, for a list or grid that scrolls itself. */
  scroll?: boolean;
  /** Uses the whole width of a wide screen, not a readable column. */
  wide?: boolean;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  title,
  tab = false,
  onBack = goBack,
  actions,
  footer,
  scroll = true,
  wide,
  children,
  testID,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const focused = useIsFocused();
  useLayoutEffect(shieldLastTap, [focused]);
  const column = !wide && styles.column;
  // On a tab, the tab bar already clears the home indicator.
  const bottomInset = tab ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <Page title={title} testID={testID} style={[styles.page, safeArea]}>
      <View style={column}>
        <ScreenHeader title={title} onBack={tab ? undefined : onBack} actions={actions} />
      </View>
      {scroll ? (
        <KeyboardScroll
          clearance={(footer ? footerHeight : 0) + space.xxl}
          contentContainerStyle={[styles.content, column, { paddingBottom: space.xl + bodyInset }]}
        >
          {children}
        </KeyboardScroll>
      ) : (
        <View style={[styles.fixed, { paddingBottom: bodyInset }]}>{children}</View>
      )}
      {footer ? (
        <AboveKeyboard enabled={!tab} inset={bottomInset}>
          <View style={[styles.footer, !tab && styles.ruled, { paddingBottom: bottomInset }]}>
            <View
              style={[styles.buttons, styles.column]}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              <ActionRow>{footer}</ActionRow>
            </View>
          </View>
        </AboveKeyboard>
      ) : null}
    </Page>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: readableColumn,
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  fixed: { flex: 1 },
  footer: { backgroundColor: colors.background },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  buttons: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
