import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/use-announcement';
import type { App } from '@/state/app';
import { type AppError, dismissError, useErrors } from '@/state/errors';
import { useApp } from '@/state/use-app';

import { IconButton } from './icon-button';
import { useTapGuard } from './tap-guard';
import { Text } from './text';
import { RADIUS, SPACE, useTheme } from './theme';

const MESSAGES: Record<AppError, MessageDescriptor> = {
  load: msg`Your saved data couldn’t be opened. It is untouched, and the app keeps trying. Until then, changes won’t be kept.`,
  newerFormat: msg`Your saved data is from a newer version. Update the app to use it. Until then, changes won’t be kept.`,
  unreadableState: msg`Your settings and your last timer were damaged, and have been reset. If you bought Pro, restore it with your unlock code.`,
  unreadableRun: msg`The timer that you last used couldn’t be read. Please set it again.`,
  unreadablePurchase: msg`Your purchase couldn’t be read. Restore it in Settings with your unlock code.`,
  unreadableSettings: msg`Your settings couldn’t be read, so the defaults are in use.`,
  unreadableTimers: msg`Your saved timers were damaged and can’t be opened. You can save new ones.`,
  unreadableTimer: msg`A saved timer couldn’t be read. It has been left as it is.`,
  saveState: msg`Your last change couldn’t be saved. Check that the phone has free space.`,
  saveTimers: msg`Your timers couldn’t be saved. Check that the phone has free space.`,
  alerts: msg`Alerts couldn’t be scheduled. Keep the app open to hear the timer.`,
  sound: msg`The sound couldn’t be played.`,
  display: msg`The screen settings couldn’t be applied.`,
  icon: msg`The app icon couldn’t be changed.`,
  surfaces: msg`The lock screen and widgets couldn’t be updated.`,
  systemAction: msg`That didn’t work. Please try again.`,
};

function retriesOf(app: App): Partial<Record<AppError, () => void>> {
  return {
    load: app.database.sync,
    saveState: app.database.sync,
    saveTimers: app.database.sync,
    alerts: app.alerts.reschedule,
    display: app.updateDisplay,
    icon: app.updateIcon,
    surfaces: app.updateSurfaces,
  };
}

/**
 * Shows an error, such as a failed save, until it is resolved or dismissed. The banner takes room
 * of its own at the top of a screen, so it covers nothing.
 */
export function ErrorBanner(): ReactNode {
  const [error] = useErrors();
  const isFocused = useIsFocused();
  const { left, right } = useSafeAreaInsets();
  if (!error || !isFocused) return null;

  return (
    <View style={[styles.room, { marginLeft: left, marginRight: right }]}>
      <Banner error={error} />
    </View>
  );
}

function Banner({ error }: { error: AppError }): ReactNode {
  const app = useApp();
  const { t } = useLingui();
  const theme = useTheme();
  const tapGuard = useTapGuard();
  const message = t(MESSAGES[error]);
  const retry = retriesOf(app)[error];

  useAnnouncement(message);

  // When the banner goes, the screen's own buttons move up into its place.
  function tryAgain(): void {
    tapGuard.start();
    retry?.();
  }

  function dismiss(): void {
    tapGuard.start();
    dismissError(app, error);
  }

  const colors = { backgroundColor: theme.card, borderColor: theme.danger };
  return (
    <View style={[styles.banner, colors]}>
      <Text role="alert" variant="caption" maxFontSizeMultiplier={1.4} style={styles.words}>
        {message}
      </Text>
      {retry && <IconButton label={t`Try again`} icon={RefreshCw} onPress={tryAgain} />}
      <IconButton label={t`Dismiss`} icon={X} onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  banner: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 588,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  words: { flex: 1, paddingVertical: SPACE.m, paddingLeft: SPACE.l },
});
