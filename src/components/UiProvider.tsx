import { DarkTheme, DefaultTheme, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useWindowSetup } from './platform/useWindowSetup';
import { Shell } from './Shell';
import { TapShield } from './TapShield';
import { ThemeContext, themes, type Theme } from './theme';
import { useAppFonts } from './useAppFonts';

void SplashScreen.preventAutoHideAsync();

function navigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { accent: primary, background, surface: card, text, line: border } = colors;
  return { ...base, colors: { ...base.colors, primary, background, card, text, border } };
}

interface UiProviderProps {
  /** `false` keeps the splash screen up, and the children unmounted, while the app loads its data. */
  ready?: boolean;
  children: ReactNode;
}

/** All that the components need around them, once, at the root. The router gives the safe area. */
export function UiProvider({ ready = true, children }: UiProviderProps): ReactNode {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const shown = useAppFonts() && ready;
  useWindowSetup(theme);

  useEffect(() => {
    if (shown) SplashScreen.hide();
  }, [shown]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <ThemeContext value={theme}>
        <ThemeProvider value={navigationTheme(theme)}>
          <StatusBar style="auto" />
          <TapShield>
            <Shell>{shown && children}</Shell>
          </TapShield>
        </ThemeProvider>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}
