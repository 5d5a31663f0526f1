import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { AppContext } from '@/lib/hooks/useApp';
import { bootStore } from '@/lib/runtime/boot';
import { useTheme } from '@/lib/theme/colors';
import { FONT_ASSETS } from '@/lib/theme/fonts';

import { AppStack } from './AppStack';
import { Frame } from './Frame';
import { StartFailure } from './StartFailure';

void SplashScreen.preventAutoHideAsync();

export function Root(): ReactNode {
  const { isDark, colors, variables } = useTheme();
  const { app, problem } = useStore(bootStore);
  const [fontsLoaded, fontFailure] = useFonts(FONT_ASSETS);
  const hasFonts = fontsLoaded || fontFailure !== null;
  const isReady = hasFonts && (app !== null || problem !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    const { background, card, border, accent: primary, foreground: text } = colors;
    return { ...base, colors: { ...base.colors, background, card, border, primary, text } };
  }, [isDark, colors]);

  return (
    <GestureHandlerRootView>
      <View style={variables} className="flex-1">
        <StatusBar style="auto" />
        <ThemeProvider value={navigationTheme}>
          <Frame>
            {hasFonts && problem !== null && <StartFailure problem={problem} />}
            {hasFonts && app && (
              <AppContext value={app}>
                <AppStack />
              </AppContext>
            )}
          </Frame>
        </ThemeProvider>
      </View>
    </GestureHandlerRootView>
  );
}
