import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { SavedTimer } from '@/core/saved-timer';
import { useEditorGate } from '@/hooks/use-editor-gate';
import { deleteTimer, saveTimer } from '@/state/saved-timers';
import { useApp } from '@/state/use-app';
import type { Action } from '@/ui/actions';

import { copyName } from './timer-words';

interface TimerActions {
  actions: Action[];
  /** Resolves to whether the timer was deleted. */
  askToDelete: () => Promise<boolean>;
}

export function useTimerActions(timer: SavedTimer): TimerActions {
  const { t, i18n } = useLingui();
  const app = useApp();
  const { needsPro, gated } = useEditorGate();
  const { id, name } = timer;

  async function askToDelete(): Promise<boolean> {
    const isSure = await app.services.dialogs.confirm({
      title: t`Delete “${name}”?`,
      message: t`This can’t be undone.`,
      confirmLabel: t`Delete`,
      cancelLabel: t`Cancel`,
    });
    if (isSure) deleteTimer(app, id);
    return isSure;
  }

  const edit = gated(() => router.navigate({ pathname: '/editor', params: { id } }));
  const duplicate = gated(() => saveTimer(app, { ...timer, name: copyName(name, i18n) }));

  return {
    actions: [
      { label: t`Edit`, icon: Pencil, needsPro, onPress: edit },
      { label: t`Duplicate`, icon: Copy, needsPro, onPress: duplicate },
      { label: t`Delete`, icon: Trash, tone: 'danger', onPress: askToDelete },
    ],
    askToDelete,
  };
}
