import { useLingui } from '@lingui/react/macro';
import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { discardEditorDraft, keepEditorDraft } from '@/state/editor-drafts';
import { useApp } from '@/state/use-app';

import type { TimerForm } from './timer-form';

/**
 * Stores unsaved changes as a draft, and asks before they are lost to Close, a swipe down,
 * Android's back or a link. Returns the function that ends both, for when the timer is saved.
 */
export function useUnsavedChanges(form: TimerForm, id: string, isResumed: boolean): () => void {
  const { t } = useLingui();
  const app = useApp();
  const { control, getValues, subscribe } = form;
  const { isDirty } = useFormState({ control });
  const [isFinished, setIsFinished] = useState(false);
  const hasChanges = (isDirty || isResumed) && !isFinished;

  useEffect(() => {
    if (!hasChanges) {
      discardEditorDraft(app, id);
      return;
    }
    const keep = (): void => keepEditorDraft(app, id, getValues());
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  }, [app, id, hasChanges, getValues, subscribe]);

  const allowLeaving = usePreventRemove(hasChanges, async ({ repeat }) => {
    const discards = await app.services.dialogs.confirm({
      title: t`Discard your changes?`,
      message: t`They haven’t been saved.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
    });
    if (!discards) return;
    forgetChanges();
    repeat();
  });

  function forgetChanges(): void {
    setIsFinished(true);
    // The editor may unmount before the effect above runs again.
    discardEditorDraft(app, id);
  }

  return () => {
    forgetChanges();
    allowLeaving();
  };
}
