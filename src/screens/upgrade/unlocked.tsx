import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect } from 'react';

import type { PurchaseToken } from '@/core/unlock-code';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { useCloseSheet } from '@/ui/close-button';
import { Page } from '@/ui/page';
import { SAMPLE_READINGS } from '@/ui/sample-readings';
import { UnlockCode } from '@/ui/unlock-code';

import { Hero, HeroFace } from './hero';

/** Thanks a buyer, and offers the unlock code to save. */
export function Unlocked({ token }: { token: PurchaseToken }): ReactNode {
  const { purchase } = useApp();
  const { t } = useLingui();
  const close = useCloseSheet();
  const title = t`Pro is unlocked`;

  useEffect(() => {
    purchase.markCodeSeen();
  }, [purchase, token]);
  useAnnouncement(title);

  return (
    <Page title={t`Pro`}>
      <Hero title={title} detail={t`Thank you. It is yours for good.`}>
        <HeroFace appearance={{ endBehaviour: 'checkmark' }} reading={SAMPLE_READINGS.finished} />
      </Hero>
      <UnlockCode token={token} />
      <Button label={t`Done`} onPress={close} />
    </Page>
  );
}
