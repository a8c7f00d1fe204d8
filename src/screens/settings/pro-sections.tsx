import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { paidToken } from '@/core/purchase';
import { useProStatus } from '@/hooks/use-pro-status';
import { usePurchase } from '@/state/purchase';
import { Row, RowContent } from '@/ui/row';
import { Section } from '@/ui/section';
import { UnlockCode } from '@/ui/unlock-code';

/** For someone who has not bought Pro. */
export function GetProSection(): ReactNode {
  const { t } = useLingui();
  const proStatus = useProStatus();
  return (
    <Section>
      <Row
        icon={Sparkles}
        title={t`Get Pro`}
        detail={proStatus}
        opensScreen
        onPress={() => router.navigate('/upgrade')}
      />
    </Section>
  );
}

export function PurchaseSections(): ReactNode {
  const { t } = useLingui();
  const token = paidToken(usePurchase());
  return (
    <>
      <Section title={t`Pro`}>
        {token !== undefined && <RowContent icon={BadgeCheck} title={t`Pro is unlocked`} />}
        <Row title={t`Restore purchase`} opensScreen onPress={() => router.navigate('/restore')} />
      </Section>
      {token !== undefined && <UnlockCode token={token} />}
    </>
  );
}
