import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { CloseButton } from '@/ui/close-button';
import { useIsSystemDark, useTheme } from '@/ui/theme';

import { ErrorBanner } from './error-banner';
import { HEADER_OPTIONS } from './sheet-layout';

/** For a route that only acts on its link and leaves. */
const UNSEEN = { presentation: 'transparentModal', headerShown: false, animation: 'none' } as const;

export function RootLayout(): ReactNode {
  const { accent, ground, text } = useTheme();
  const base = useIsSystemDark() ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, primary: accent, background: ground, card: ground, text };

  return (
    <ThemeProvider value={{ ...base, colors }}>
      <Stack
        screenOptions={{
          ...HEADER_OPTIONS,
          presentation: 'modal',
          headerLeft: () => <CloseButton />,
        }}
        // A native sheet covers everything drawn beside the stack, so each gets its own banner.
        screenLayout={({ children }) => (
          <>
            {children}
            <ErrorBanner />
          </>
        )}
      >
        <Stack.Screen
          name="index"
          options={{
            presentation: 'card',
            headerShown: false,
            headerLeft: undefined,
            autoHideHomeIndicator: true,
          }}
        />
        <Stack.Screen name="modes" options={{ headerShown: false }} />
        <Stack.Screen name="settings" options={{ headerShown: false }} />
        <Stack.Screen name="start" options={UNSEEN} />
        <Stack.Screen name="+not-found" options={UNSEEN} />
      </Stack>
    </ThemeProvider>
  );
}
