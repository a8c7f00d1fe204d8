import { router } from 'expo-router';

import { useIsPro } from '@/state/pro';

export const UPGRADE_FOR_EDITOR = '/upgrade?feature=editor';

interface EditorGate {
  needsPro: boolean;
  /** Returns the action, or without Pro one that opens the Upgrade sheet instead. */
  gated(action: () => void): () => void;
}

/** Making or changing a saved timer needs Pro. Running or deleting one never does. */
export function useEditorGate(): EditorGate {
  const isPro = useIsPro();
  return {
    needsPro: !isPro,
    gated: (action) => (isPro ? action : () => router.navigate(UPGRADE_FOR_EDITOR)),
  };
}
