import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';

import { linkFragment } from '@/core/link-writer';
import { phasedTimer } from '@/core/modes';
import { isLive, statusAt } from '@/core/run';
import { useLoadTimers } from '@/hooks/use-load-timers';
import { useRun } from '@/state/run';
import { useTimer } from '@/state/saved-timers';
import { useSettings } from '@/state/settings';
import { markRunShared } from '@/state/shared-run';
import { useApp } from '@/state/use-app';
import { MessagePage } from '@/ui/message-page';

import { LinkPage } from './link-page';

/** `/share` for the running or paused countdown, and `/share?id=…` for a saved timer. */
export function ShareScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id === undefined ? <ShareCountdown /> : <ShareSavedTimer id={id} />;
}

function ShareCountdown(): ReactNode {
  const app = useApp();
  const { t } = useLingui();
  const run = useRun();
  const settings = useSettings();
  const now = app.services.clock.now();
  const fragment = run.mode !== 'stopwatch' && isLive(run, now) && linkFragment(run, settings, now);

  if (!fragment) {
    const hasFinished = statusAt(run, now) === 'finished';
    return (
      <NothingToShare
        reason={hasFinished ? t`The countdown has finished.` : t`Start a countdown to share it.`}
      />
    );
  }
  return (
    <LinkPage
      title={t`Share`}
      fragment={fragment}
      note={t`Pauses or changes after sharing need a new link.`}
      onShared={() => markRunShared(app, run)}
    />
  );
}

function ShareSavedTimer({ id }: { id: string }): ReactNode {
  const { clock } = useApp().services;
  const { t } = useLingui();
  const status = useLoadTimers();
  const timer = useTimer(id);
  const settings = useSettings();
  const fragment = timer && linkFragment(phasedTimer(timer), settings, clock.now());

  if (status === 'loading') return null;
  if (!fragment) return <NothingToShare reason={t`This timer isn’t in My timers.`} />;
  return (
    <LinkPage
      title={timer.name}
      fragment={fragment}
      note={t`Anyone with the link can run this timer in a browser, or open it in the app.`}
    />
  );
}

function NothingToShare({ reason }: { reason: string }): ReactNode {
  const { t } = useLingui();
  return (
    <MessagePage title={t`Share`} icon={TimerOff} heading={t`Nothing to share`} detail={reason} />
  );
}
