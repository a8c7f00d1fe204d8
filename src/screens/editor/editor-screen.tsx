import { useLingui } from '@lingui/react/macro';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { UPGRADE_FOR_EDITOR } from '@/hooks/use-editor-gate';
import { getIsPro } from '@/state/pro';
import { getTimer, getTimerNames } from '@/state/saved-timers';
import { useApp } from '@/state/use-app';
import { useLoadTimers } from '@/state/use-load-timers';

import { Editor } from './editor';
import { newTimer } from './starting-values';

/** `/editor` for a new timer, and `/editor?id=…` for a saved one. */
export function EditorScreen(): ReactNode {
  return useLoadTimers() !== 'loading' && <LoadedEditorScreen />;
}

function LoadedEditorScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const app = useApp();
  const params = useLocalSearchParams<{ id?: string }>();

  // Settled on opening, so that a trial that ends meanwhile takes nobody's work away.
  const [{ isPro, isNew, id, draft }] = useState(() => ({
    isPro: getIsPro(app),
    isNew: params.id === undefined,
    id: params.id ?? app.services.random.uuid(),
    draft: params.id === undefined ? newTimer(getTimerNames(app), i18n) : getTimer(app, params.id),
  }));

  if (!isPro) return <Redirect href={UPGRADE_FOR_EDITOR} />;
  if (!draft) return <Redirect href="/modes/timers" withAnchor />;
  return (
    <>
      <Stack.Screen options={{ title: isNew ? t`New timer` : t`Edit timer` }} />
      <Editor id={id} draft={draft} />
    </>
  );
}
