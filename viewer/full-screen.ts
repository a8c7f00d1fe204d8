import { t } from '@lingui/core/macro';

import { byId } from './elements';

export function offerFullScreen(): void {
  const button = byId('full-screen');
  // Safari on iPhone has no full screen for pages.
  button.hidden = !document.fullscreenEnabled;
  button.title = t`Full screen`;
  button.addEventListener('click', () =>
    document.fullscreenElement
      ? document.exitFullscreen()
      : document.documentElement.requestFullscreen(),
  );
  document.addEventListener('fullscreenchange', () => {
    button.setAttribute('aria-pressed', String(document.fullscreenElement !== null));
  });
}
