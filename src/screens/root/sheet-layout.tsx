import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CloseButton } from '@/ui/close-button';

import { screenLayout } from './screen-layout';

export const HEADER_OPTIONS = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
} as const;

/** A sheet with screens of its own inside it. */
export function SheetLayout(): ReactNode {
  return (
    <Stack screenOptions={HEADER_OPTIONS} screenLayout={screenLayout}>
      <Stack.Screen name="index" options={{ headerLeft: () => <CloseButton /> }} />
    </Stack>
  );
}
