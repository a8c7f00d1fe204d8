import { useLingui } from '@lingui/react/macro';
import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isLive } from '@/core/run';
import { discardEditorDraft, getEditorDrafts } from '@/state/editor-draft';
import { getRun } from '@/state/run';
import { useApp } from '@/state/use-app';

/**
 * For the first screen: offers the work that was in the editor when the app was last closed. It
 * keeps out of the way of a live timer and of a link, since My timers lists the draft too.
 */
export function useOfferEditorDraft(): void {
  const { t } = useLingui();
  const app = useApp();
  const navigation = useNavigation();

  const offer = useEffectEvent(async () => {
    const { clock, dialogs } = app.services;
    const [latest] = getEditorDrafts(app);
    if (!latest || !navigation.isFocused() || isLive(getRun(app), clock.now())) return;

    const { id, timer } = latest;
    const name = timer.name.trim() || t`New timer`;
    const discards = await dialogs.confirm({
      title: t`Keep editing “${name}”?`,
      message: t`The app was closed before you saved your changes.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
    });
    if (discards) discardEditorDraft(app, id);
    else router.navigate({ pathname: '/editor', params: { id } });
  });

  useEffect(() => void offer(), []);
}
