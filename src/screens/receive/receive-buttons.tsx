import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { phasedTimer } from '@/core/modes';
import type { TimerDefinition } from '@/core/saved-timer';
import { useChooseTimer } from '@/hooks/use-choose-timer';
import { UPGRADE_FOR_EDITOR } from '@/hooks/use-editor-gate';
import { useLoadTimers } from '@/hooks/use-load-timers';
import { useIsPro } from '@/state/pro';
import { forgetReceivedLink, keepReceivedLink } from '@/state/received-link';
import { addTimer, useTimer } from '@/state/saved-timers';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';

export function ReceiveButtons({
  link,
  timer,
}: {
  link: string;
  timer: TimerDefinition;
}): ReactNode {
  const app = useApp();
  const { t } = useLingui();
  const chooseTimer = useChooseTimer();
  const isPro = useIsPro();
  const areTimersLoading = useLoadTimers() === 'loading';
  // The id is chosen beforehand, so that a double tap saves once.
  const [id] = useState(() => app.services.random.uuid());
  const saved = useTimer(id);
  const savedLabel = t`Saved in My timers`;

  function offerPro(): void {
    keepReceivedLink(app, link);
    router.navigate(UPGRADE_FOR_EDITOR);
  }

  function save(): void {
    addTimer(app, timer, id);
    forgetReceivedLink(app);
    AccessibilityInfo.announceForAccessibility(savedLabel);
  }

  return (
    <>
      <Button
        icon={Timer}
        label={t`Run timer`}
        onPress={() => chooseTimer(phasedTimer(saved ?? timer))}
      />
      <Button
        variant="secondary"
        icon={saved ? Check : Plus}
        label={saved ? savedLabel : t`Save`}
        needsPro={!isPro}
        disabled={areTimersLoading}
        onPress={isPro ? save : offerPro}
      />
    </>
  );
}
