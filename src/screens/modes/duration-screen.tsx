import { useLingui } from '@lingui/react/macro';
import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { MAX_CUSTOM_MINUTES, singleTimer } from '@/core/modes';
import { SECOND_MS } from '@/core/time';
import { useChooseTimer } from '@/hooks/use-choose-timer';
import { useIsSideways } from '@/hooks/use-is-sideways';
import { useRenderEachMinute } from '@/hooks/use-render-each-minute';
import type { App } from '@/state/app';
import { getLastCustomSec } from '@/state/recent-timers';
import { getRun } from '@/state/run';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { usePageStyle } from '@/ui/page';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { WarningsPicker } from '@/ui/warnings-picker';
import { durationInWords } from '@/words/durations';

import { DurationWheels } from './duration-wheels';

/** Only the warnings scroll, so that the wheels get every drag. Sideways, there are two columns. */
export function DurationScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const app = useApp();
  const chooseTimer = useChooseTimer();
  const isSideways = useIsSideways();
  const [minutes, setMinutes] = useState(() => Math.floor(getLastCustomSec(app) / 60));
  const [chosenSeconds, setSeconds] = useState(() => getLastCustomSec(app) % 60);
  const [warningsSec, setWarningsSec] = useState(() => loadedWarningsSec(app));

  const seconds = minutes === MAX_CUSTOM_MINUTES ? 0 : chosenSeconds;
  const durationSec = minutes * 60 + seconds;
  const duration = durationInWords(durationSec, i18n);

  function set(): void {
    const warningsThatFit = warningsSec.filter((warningSec) => warningSec < durationSec);
    void chooseTimer(singleTimer(durationSec, warningsThatFit));
  }

  return (
    <View style={[styles.fill, usePageStyle(), isSideways && styles.columns]}>
      <Stack.Screen options={{ title: t`Custom duration` }} />
      <View style={[styles.group, isSideways && styles.wheelColumn]}>
        <DurationWheels
          minutes={minutes}
          seconds={seconds}
          onMinutesChange={setMinutes}
          onSecondsChange={setSeconds}
        />
        <EndTime durationSec={durationSec} />
      </View>
      <View style={[styles.group, styles.fill]}>
        <KeyboardAwareScrollView
          alwaysBounceVertical={false}
          bottomOffset={SPACE.xl}
          keyboardShouldPersistTaps="handled"
        >
          <WarningsPicker value={warningsSec} onChange={setWarningsSec} phaseSec={durationSec} />
        </KeyboardAwareScrollView>
        <Button label={t`Set ${duration}`} onPress={set} />
      </View>
    </View>
  );
}

function EndTime({ durationSec }: { durationSec: number }): ReactNode {
  const { t } = useLingui();
  const { clock, language } = useApp().services;
  const endsAt = clock.now() + durationSec * SECOND_MS;
  const time = language.formatClockTime(endsAt);
  useRenderEachMinute(endsAt);

  return (
    <Text tone="secondary" maxFontSizeMultiplier={1.4} style={styles.endTime}>
      {t`Ends at ${time}`}
    </Text>
  );
}

/** Changing the loaded custom duration keeps its warnings. A new one starts with none. */
function loadedWarningsSec(app: App): number[] {
  const run = getRun(app);
  return run.mode === 'custom' ? run.routine.warningsSec : [];
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  wheelColumn: { flex: 1, justifyContent: 'center' },
  group: { gap: SPACE.s },
  endTime: { fontSize: 15, textAlign: 'center' },
});
