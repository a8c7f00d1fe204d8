import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { byId } from './elements';
import type { MomentStore } from './moment';

export function offerFullScreen($moment: MomentStore, i18n: I18n): void {
  // Safari on iPhone has no full screen for pages.
  if (!document.fullscreenEnabled) return;

  const button = byId('full-screen');
  button.title = i18n._(msg`Full screen`);
  button.addEventListener('click', () =>
    document.fullscreenElement
      ? document.exitFullscreen()
      : document.documentElement.requestFullscreen(),
  );
  document.addEventListener('fullscreenchange', () => {
    button.setAttribute('aria-pressed', String(document.fullscreenElement !== null));
  });
  $moment.subscribe((moment) => {
    button.hidden = !moment;
  });
}
