import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { singleTimer } from '@/core/modes';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { Page } from '@/ui/page';
import { Section } from '@/ui/section';
import { durationInWords } from '@/words/durations';

import { MinutesWheel } from './minutes-wheel';
import { useChooseTimer } from './use-choose-timer';

export function DurationScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const { state } = useApp();
  const chooseTimer = useChooseTimer();
  const [minutes, setMinutes] = useState(state.$lastCustomMinutes.get());
  const duration = durationInWords(minutes * 60, i18n);

  return (
    <Page title={t`Custom duration`}>
      <Section>
        <MinutesWheel minutes={minutes} onChange={setMinutes} />
      </Section>
      <Button label={t`Set ${duration}`} onPress={() => chooseTimer(singleTimer(minutes * 60))} />
    </Page>
  );
}
