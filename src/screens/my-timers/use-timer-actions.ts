import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import type { SavedTimer } from '@/core/saved-timer';
import { useEditorGate } from '@/hooks/use-editor-gate';
import { addTimer, deleteTimer } from '@/state/saved-timers';
import { useApp } from '@/state/use-app';
import type { Action } from '@/ui/actions';
import { useTapGuard } from '@/ui/tap-guard';

interface TimerActions {
  actions: Action[];
  askToDelete: () => Promise<void>;
}

export function useTimerActions(timer: SavedTimer): TimerActions {
  const { t } = useLingui();
  const app = useApp();
  const { needsPro, gated } = useEditorGate();
  const tapGuard = useTapGuard();
  const { id, name } = timer;

  async function askToDelete(): Promise<void> {
    const isSure = await app.services.dialogs.confirm({
      title: t`Delete “${name}”?`,
      message: t`This can’t be undone.`,
      confirmLabel: t`Delete`,
      cancelLabel: t`Cancel`,
    });
    if (!isSure) return;
    tapGuard.start();
    deleteTimer(app, id);
  }

  function duplicate(): void {
    tapGuard.start();
    addTimer(app, timer);
  }

  const edit = (): void => router.navigate({ pathname: '/editor', params: { id } });
  const share = (): void => router.navigate({ pathname: '/share', params: { id } });

  return {
    actions: [
      { label: t`Edit`, icon: Pencil, needsPro, onPress: gated(edit) },
      { label: t`Duplicate`, icon: Copy, needsPro, onPress: gated(duplicate) },
      { label: t`Share`, icon: Share, onPress: share },
      { label: t`Delete`, icon: Trash, tone: 'danger', onPress: askToDelete },
    ],
    askToDelete,
  };
}
