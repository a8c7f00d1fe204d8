import { useLingui } from '@lingui/react/macro';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { UPGRADE_FOR_EDITOR } from '@/hooks/use-editor-gate';
import { getEditorDrafts } from '@/state/editor-draft';
import { getIsPro } from '@/state/pro';
import { getTimer, getTimerNames } from '@/state/saved-timers';
import { useApp } from '@/state/use-app';
import { useLoadTimers } from '@/state/use-load-timers';
import { TapGuard } from '@/ui/tap-guard';

import { Editor } from './editor';
import { newTimer } from './starting-values';

/** `/editor` makes a new timer. `/editor?id=…` opens that timer's draft, or else the timer. */
export function EditorScreen(): ReactNode {
  return useLoadTimers() !== 'loading' && <LoadedEditorScreen />;
}

function LoadedEditorScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const app = useApp();
  const params = useLocalSearchParams<{ id?: string }>();

  const [{ id, timer, isNew, isResumed, mayEdit }] = useState(() => {
    const id = params.id ?? app.services.random.uuid();
    const saved = getTimer(app, id);
    const draft = getEditorDrafts(app).find((kept) => kept.id === id)?.timer;
    return {
      id,
      timer: params.id === undefined ? newTimer(getTimerNames(app), i18n) : (draft ?? saved),
      isNew: saved === undefined,
      isResumed: draft !== undefined,
      // Work that was begun with Pro can be finished, even if the trial ends meanwhile.
      mayEdit: getIsPro(app) || draft !== undefined,
    };
  });

  if (!mayEdit) return <Redirect href={UPGRADE_FOR_EDITOR} />;
  if (!timer) return <Redirect href="/modes/timers" withAnchor />;
  return (
    <TapGuard startsOn>
      <Stack.Screen options={{ title: isNew ? t`New timer` : t`Edit timer` }} />
      <Editor id={id} timer={timer} isResumed={isResumed} />
    </TapGuard>
  );
}
