import { t } from '@lingui/core/macro';

import { appLink } from '@/core/link-to-app';
import { reset, type RunStatus, statusAt, toggle } from '@/core/run';

import { byId } from './elements';
import { onChange } from './on-change';
import type { Timer } from './timer';
import type { PagePart } from './view';

/** The taps, buttons and keys that run the timer of a ready link. */
export function createControls(timer: Timer): PagePart {
  const toggleButton = byId('toggle');
  const resetButton = byId('reset');
  const openInApp = byId('open-in-app');
  /** Absent unless the link is a ready one. */
  let status: RunStatus | undefined;

  /** As in the app, a running timer has to be paused first, so that one slip loses nothing. */
  function canReset(): boolean {
    return status === 'paused' || status === 'finished';
  }

  /** The second tap of a double tap would pause what the first has started, or start what it cleared. */
  function onTap({ detail: tapCount }: MouseEvent): void {
    if (tapCount < 2) timer.apply(toggle);
  }

  function onKeyDown(event: KeyboardEvent): void {
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    // Space presses a button that has the focus.
    const isOnButton = event.target instanceof HTMLButtonElement;
    if (event.key === ' ' && !isOnButton) timer.apply(toggle);
    if (event.key.toLowerCase() === 'r' && canReset()) timer.apply(reset);
  }

  resetButton.title = t`Reset`;
  openInApp.textContent = t`Open in app`;
  byId('face').addEventListener('click', onTap);
  toggleButton.addEventListener('click', onTap);
  resetButton.addEventListener('click', () => timer.apply(reset));
  document.addEventListener('keydown', onKeyDown);

  const showStatus = onChange((shown: RunStatus | undefined) => {
    document.body.classList.toggle('can-control', shown !== undefined);
    document.body.classList.toggle('is-stopped', shown !== undefined && shown !== 'running');
    toggleButton.title = toggleTitle(shown);
    toggleButton.toggleAttribute('disabled', shown === 'finished');
    resetButton.toggleAttribute('disabled', !canReset());
  });
  const showLink = onChange((fragment: string) =>
    openInApp.setAttribute('href', appLink(fragment)),
  );

  return (view) => {
    status = view?.canControl ? statusAt(view.run, view.now) : undefined;
    showStatus(status);
    showLink(view?.fragment ?? '');
  };
}

function toggleTitle(status: RunStatus | undefined): string {
  if (status === 'running') return t`Pause`;
  return status === 'paused' ? t`Resume` : t`Start`;
}
