import { useLingui } from '@lingui/react/macro';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { UPGRADE_FOR_EDITOR } from '@/hooks/use-editor-gate';
import { useLoadTimers } from '@/hooks/use-load-timers';
import { getEditorDrafts } from '@/state/editor-drafts';
import { getIsPro } from '@/state/pro';
import { getTimer, getTimerNames } from '@/state/saved-timers';
import { useApp } from '@/state/use-app';

import { Editor } from './editor';
import { newTimer, newTimerName } from './starting-values';

/** `/editor` makes a new timer. `/editor?id=…` opens that timer's draft, or else the timer. */
export function EditorScreen(): ReactNode {
  return useLoadTimers() !== 'loading' && <LoadedEditorScreen />;
}

function LoadedEditorScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const app = useApp();
  const params = useLocalSearchParams<{ id?: string }>();

  // These are read once, so work that was begun with Pro can be finished after the trial has ended.
  const [id] = useState(() => params.id ?? app.services.random.uuid());
  const [{ saved, draft, isPro, newName }] = useState(() => ({
    saved: getTimer(app, id),
    draft: getEditorDrafts(app).find((kept) => kept.id === id)?.timer,
    isPro: getIsPro(app),
    newName: newTimerName(getTimerNames(app), i18n),
  }));
  const timer = params.id === undefined ? newTimer(i18n) : (draft ?? saved);

  if (!isPro && !draft) return <Redirect href={UPGRADE_FOR_EDITOR} />;
  if (!timer) return <Redirect href="/modes/timers" withAnchor />;
  return (
    <>
      <Stack.Screen options={{ title: saved ? t`Edit timer` : t`New timer` }} />
      <Editor
        id={id}
        timer={timer}
        defaultName={saved?.name ?? newName}
        isResumed={draft !== undefined}
      />
    </>
  );
}
