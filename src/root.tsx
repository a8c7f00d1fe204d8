import { I18nProvider } from '@lingui/react';
import { ExpoRoot } from 'expo-router';
import { type ComponentProps, type ReactNode, use, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'tinybase/ui-react';

import type { App } from '@/state/app';
import { AppContext } from '@/state/use-app';

interface RootProps {
  launch: Promise<App>;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** Draws nothing until the app has loaded, so the splash screen gives way straight to the face. */
export function Root({ launch, routes }: RootProps): ReactNode {
  const app = use(launch);
  // No sooner, since the router misses a link that arrives during its first render.
  useEffect(() => app.services.surfaces.followQuestions?.(), [app]);

  return (
    <AppContext value={app}>
      <StoreProvider store={app.store}>
        <I18nProvider i18n={app.i18n}>
          <GestureHandlerRootView>
            <KeyboardProvider preload={false}>
              <ExpoRoot context={routes} />
            </KeyboardProvider>
          </GestureHandlerRootView>
        </I18nProvider>
      </StoreProvider>
    </AppContext>
  );
}
