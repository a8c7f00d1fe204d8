import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { CloseButton } from '@/ui/close-button';
import { useIsSystemDark, useTheme } from '@/ui/theme';

import { screenLayout } from './screen-layout';
import { HEADER_OPTIONS } from './sheet-layout';
import { useGuardScreenChanges } from './use-guard-screen-changes';

/** For a route that only acts on its link and leaves. */
const INVISIBLE = {
  presentation: 'transparentModal',
  headerShown: false,
  animation: 'none',
} as const;

export function RootLayout(): ReactNode {
  const { accent, ground, text } = useTheme();
  const isDark = useIsSystemDark();
  const base = isDark ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, primary: accent, background: ground, card: ground, text };
  useGuardScreenChanges();

  return (
    <ThemeProvider value={{ ...base, colors }}>
      <Stack
        screenOptions={{
          ...HEADER_OPTIONS,
          presentation: 'modal',
          headerLeft: () => <CloseButton />,
          // iOS picks a readable style by itself.
          statusBarStyle: Platform.select({ android: isDark ? 'light' : 'dark' } as const),
        }}
        screenLayout={screenLayout}
      >
        <Stack.Screen
          name="index"
          options={{
            presentation: 'card',
            headerShown: false,
            headerLeft: undefined,
            autoHideHomeIndicator: true,
            statusBarHidden: true,
            // Android would draw its three buttons on a bar of the system's colour, across the face.
            navigationBarHidden: true,
          }}
        />
        <Stack.Screen name="modes" options={{ headerShown: false }} />
        <Stack.Screen name="settings" options={{ headerShown: false }} />
        <Stack.Screen name="start" options={INVISIBLE} />
        <Stack.Screen name="+not-found" options={INVISIBLE} />
      </Stack>
    </ThemeProvider>
  );
}
