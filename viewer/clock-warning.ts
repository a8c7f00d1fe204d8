import { t } from '@lingui/core/macro';

import type { Clock } from './clock';
import { byId } from './elements';
import { onChange } from './on-change';
import type { PagePart } from './view';
import { clockErrorText } from './words';

/** Warns when the device's clock makes the timer wrong, and offers a button that corrects it. */
export function createClockWarning(clock: Clock): PagePart {
  const button = byId('correct-clock');
  button.textContent = t`Correct the timer`;
  button.addEventListener('click', clock.correct);

  const showError = onChange((errorMs: number | undefined) => {
    button.hidden = !errorMs;
    byId('clock-error').textContent = errorMs ? clockErrorText(errorMs) : '';
  });

  return (view) => {
    const dependsOnClock = view?.run.progress.status === 'running' && !view.canControl;
    showError(dependsOnClock ? clock.errorMs() : undefined);
  };
}
