import { useLingui } from '@lingui/react/macro';
import { router, Stack } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { saveTimer } from '@/state/saved-timers';
import { useApp } from '@/state/use-app';
import { IconButton } from '@/ui/icon-button';
import { useTapGuard } from '@/ui/tap-guard';

import type { TimerForm } from './timer-form';
import { useUnsavedChanges } from './use-unsaved-changes';

interface Props {
  form: TimerForm;
  id: string;
  defaultName: string;
  isResumed: boolean;
}

/** Puts Save into the header, and keeps the changes from being lost until it is pressed. */
export function SaveButton({ form, id, defaultName, isResumed }: Props): ReactNode {
  const { t } = useLingui();
  const app = useApp();
  const tapGuard = useTapGuard();
  const finishEditing = useUnsavedChanges(form, id, isResumed);

  const save = form.handleSubmit((timer) => {
    saveTimer(app, { ...timer, name: timer.name || defaultName }, id);
    finishEditing();
    router.dismissTo('/modes/timers', { withAnchor: true });
  });

  function onPress(): void {
    // A sheet's Done lies just over Save, and the guard does not cover the header.
    if (!tapGuard.isOn()) void save();
  }

  return (
    <Stack.Screen
      options={{ headerRight: () => <IconButton icon={Check} label={t`Save`} onPress={onPress} /> }}
    />
  );
}
