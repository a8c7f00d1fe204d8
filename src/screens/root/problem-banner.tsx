import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useStore } from '@nanostores/react';
import { useIsFocused } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Problem } from '@/state/chores';
import { useApp } from '@/state/use-app';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { RADIUS, SPACE, useTheme } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';

const MESSAGES: Record<Problem, MessageDescriptor> = {
  load: msg`Your saved data couldn’t be opened. It is untouched, but changes won’t be kept. Try restarting the app.`,
  newerFormat: msg`Your saved data is from a newer version. Update the app to use it. Until then, changes won’t be kept.`,
  unreadableTimer: msg`A saved timer couldn’t be read. It has been left as it is.`,
  saveState: msg`Your last change couldn’t be saved. Check that the phone has free space.`,
  saveTimers: msg`Your timers couldn’t be saved. Check that the phone has free space.`,
  alerts: msg`Alerts couldn’t be scheduled. Keep the app open to hear the timer.`,
  sound: msg`The sound couldn’t be played.`,
  display: msg`The screen settings couldn’t be applied.`,
  icon: msg`The app icon couldn’t be changed.`,
  surfaces: msg`The lock screen and widgets couldn’t be updated.`,
  open: msg`That didn’t work. Please try again.`,
};

/** Tells of a failed save, schedule or the like, until it is put right or dismissed. */
export function ProblemBanner(): ReactNode {
  const [problem] = useStore(useApp().chores.$problems);
  const isFocused = useIsFocused();
  return problem && isFocused && <Banner problem={problem} />;
}

function Banner({ problem }: { problem: Problem }): ReactNode {
  const { chores } = useApp();
  const { t } = useLingui();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const message = t(MESSAGES[problem]);
  const retry = chores.retryOf(problem);

  useAnnouncement(message);

  const colors = { backgroundColor: theme.card, borderColor: theme.danger };
  return (
    <View style={[styles.banner, colors, { bottom: bottom + 80 }]}>
      <Text role="alert" variant="caption" style={styles.words}>
        {message}
      </Text>
      {retry && <IconButton label={t`Try again`} icon={RefreshCw} onPress={retry} />}
      <IconButton label={t`Dismiss`} icon={X} onPress={() => chores.dismiss(problem)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 560,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  words: { flex: 1, paddingVertical: SPACE.m, paddingLeft: SPACE.l },
});
