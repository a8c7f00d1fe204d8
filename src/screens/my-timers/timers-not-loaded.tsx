import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { useApp } from '@/state/use-app';
import { Row, RowContent } from '@/ui/row';
import { Section } from '@/ui/section';
import { useTapGuard } from '@/ui/tap-guard';

export function TimersNotLoaded(): ReactNode {
  const { t } = useLingui();
  const { database } = useApp();
  const tapGuard = useTapGuard();

  function tryAgain(): void {
    tapGuard.start();
    void database.loadTimers();
  }

  return (
    <Section>
      <RowContent title={t`Your timers couldn’t be loaded`} detail={t`Nothing has been deleted.`} />
      <Row icon={RotateCw} tone="accent" title={t`Load again`} onPress={tryAgain} />
    </Section>
  );
}
