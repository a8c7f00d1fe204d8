import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { requestedTimer, timerRequestSchema } from '@/core/command';
import { useChooseTimer } from '@/hooks/use-choose-timer';
import { getSettings } from '@/state/settings';
import { useApp } from '@/state/use-app';
import { pomodoroFor } from '@/words/timer-names';

/**
 * `/start?mode=pomodoro` or `/start?mode=duration&durationSec=300`. A control or a tile can't ask
 * before it replaces a running or paused timer, so it sends the person here.
 */
export function StartLinkScreen(): null {
  const app = useApp();
  const { i18n } = useLingui();
  // On a cold launch, the imported `router` throws until the first render has finished.
  const router = useRouter();
  const { mode, durationSec } = useLocalSearchParams();
  const chooseTimer = useChooseTimer();

  const startRequested = useEffectEvent(async (params: unknown) => {
    const request = timerRequestSchema.safeParse(params);
    const timer =
      request.success && requestedTimer(request.data, pomodoroFor(getSettings(app), i18n));
    if (timer && (await chooseTimer(timer))) app.run.toggle();
  });

  useEffect(() => {
    router.back();
    void startRequested({ mode, durationSec });
  }, [router, mode, durationSec]);

  return null;
}
