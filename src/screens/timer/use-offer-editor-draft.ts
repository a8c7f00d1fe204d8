import { useLingui } from '@lingui/react/macro';
import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isLive } from '@/core/run';
import { discardEditorDraft, getEditorDrafts } from '@/state/editor-drafts';
import { getRun } from '@/state/run';
import { useApp } from '@/state/use-app';

/**
 * Offers the work that was in the editor when the app was last closed. It doesn't interrupt a live
 * timer or a screen that a link has opened, since My timers lists the draft too.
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
      title: t`Unsaved changes to “${name}”`,
      message: t`The app was closed before you saved your changes.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
    });
    if (discards) discardEditorDraft(app, id);
    else router.navigate({ pathname: '/editor', params: { id } });
  });

  useEffect(() => void offer(), []);
}
