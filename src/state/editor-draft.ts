import { type TimerDraft, unfinishedTimerSchema } from '@/core/saved-timer';

import type { Context } from './context';
import { storedValue } from './store';

/** The editor's unsaved work, by timer id. It is stored so that it outlives the process. */
const editorDrafts = storedValue('editorDrafts', {});

export const getEditorDrafts = editorDrafts.get;
export const useEditorDrafts = editorDrafts.use;

export function keepEditorDraft(context: Context, id: string, draft: TimerDraft): void {
  const drafts = editorDrafts.get(context);
  editorDrafts.set(context, { ...drafts, [id]: unfinishedTimerSchema.parse(draft) });
}

export function discardEditorDraft(context: Context, id: string): void {
  const { [id]: discarded, ...others } = editorDrafts.get(context);
  if (discarded) editorDrafts.set(context, others);
}
