import { type UnfinishedTimer, unfinishedTimerSchema } from '@/core/saved-timer';

import type { Context } from './context';
import { storedValue } from './store';

/** The editor's unsaved work, with the latest first. It is stored so that it outlives the process. */
const editorDrafts = storedValue('editorDrafts', []);

export const getEditorDrafts = editorDrafts.get;
export const useEditorDrafts = editorDrafts.use;

/** Each timer has its own draft, so editing one never loses the unsaved work on another. */
export function keepEditorDraft(context: Context, id: string, timer: UnfinishedTimer): void {
  const others = editorDrafts.get(context).filter((draft) => draft.id !== id);
  editorDrafts.set(context, [{ id, timer: unfinishedTimerSchema.parse(timer) }, ...others]);
}

export function discardEditorDraft(context: Context, id: string): void {
  const drafts = editorDrafts.get(context);
  const others = drafts.filter((draft) => draft.id !== id);
  if (others.length < drafts.length) editorDrafts.set(context, others);
}
