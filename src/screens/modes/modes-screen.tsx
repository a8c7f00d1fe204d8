import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Coffee from 'lucide-react-native/icons/coffee';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { MAX_CUSTOM_MINUTES, STOPWATCH } from '@/core/modes';
import { useChooseTimer } from '@/hooks/use-choose-timer';
import { useRun } from '@/state/run';
import { useSettings } from '@/state/settings';
import { Page } from '@/ui/page';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { pomodoroFor } from '@/words/timer-names';

import { PresetTiles } from './preset-tiles';
import { RecentTimers } from './recent-timers';

export function ModesScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const run = useRun();
  const settings = useSettings();
  const chooseTimer = useChooseTimer();

  return (
    <Page title={t`Modes`}>
      <PresetTiles loaded={run} onChoose={chooseTimer} />
      <Section>
        <Row
          icon={Hourglass}
          title={t`Custom duration`}
          detail={t`1 to ${MAX_CUSTOM_MINUTES} minutes`}
          opensScreen
          onPress={() => router.navigate('/modes/duration')}
        />
        <Row
          icon={Coffee}
          title={t`Pomodoro`}
          detail={t`4 rounds of 25 minutes, with breaks`}
          isSelected={run.mode === 'pomodoro'}
          onPress={() => chooseTimer(pomodoroFor(settings, i18n))}
        />
        <Row
          icon={Timer}
          title={t`Stopwatch`}
          detail={t`Counts up, to the hundredth`}
          isSelected={run.mode === 'stopwatch'}
          onPress={() => chooseTimer(STOPWATCH)}
        />
      </Section>
      <Section title={t`Routines`}>
        <Row
          icon={ListOrdered}
          title={t`My timers`}
          opensScreen
          onPress={() => router.navigate('/modes/timers')}
        />
        <Row
          icon={LayoutGrid}
          title={t`Gallery`}
          opensScreen
          onPress={() => router.navigate('/modes/gallery')}
        />
      </Section>
      <RecentTimers loaded={run} onChoose={chooseTimer} />
    </Page>
  );
}
