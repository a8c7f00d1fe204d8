import { useLingui } from '@lingui/react/macro';
import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { singleTimer } from '@/core/modes';
import { useChooseTimer } from '@/hooks/use-choose-timer';
import { getLastCustomSec } from '@/state/recent-timers';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { usePageStyle } from '@/ui/page';
import { Section } from '@/ui/section';
import { useIsSideways } from '@/ui/use-is-sideways';
import { durationInWords } from '@/words/durations';

import { MinutesWheel } from './minutes-wheel';

/** The page doesn't scroll, so that the wheel gets every drag. Sideways, it has two columns. */
export function DurationScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const app = useApp();
  const chooseTimer = useChooseTimer();
  const [minutes, setMinutes] = useState(() => Math.round(getLastCustomSec(app) / 60));
  const duration = durationInWords(minutes * 60, i18n);
  const isSideways = useIsSideways();

  return (
    <View style={[usePageStyle(), isSideways && { flexDirection: 'row', alignItems: 'center' }]}>
      <Stack.Screen options={{ title: t`Custom duration` }} />
      <View style={isSideways && { flex: 1 }}>
        <Section>
          <MinutesWheel minutes={minutes} onChange={setMinutes} />
        </Section>
      </View>
      <View style={isSideways && { flex: 1 }}>
        <Button label={t`Set ${duration}`} onPress={() => chooseTimer(singleTimer(minutes * 60))} />
      </View>
    </View>
  );
}
