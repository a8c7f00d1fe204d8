import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';

import type { Clock } from './clock';
import { byId } from './elements';
import { onChange } from './on-change';
import type { PagePart } from './timer';

const SECONDS = { unit: 'second', lengthMs: SECOND_MS };
const LARGER_UNITS = [
  { unit: 'day', lengthMs: DAY_MS },
  { unit: 'hour', lengthMs: HOUR_MS },
  { unit: 'minute', lengthMs: MINUTE_MS },
];

/** Says so when a wrong clock makes the timer wrong, with a button that corrects it. */
export function createClockWarning(clock: Clock): PagePart {
  const button = byId('correct-clock');
  button.textContent = t`Correct the timer`;
  button.addEventListener('click', clock.correct);

  const showError = onChange((errorMs: number | undefined) => {
    button.hidden = !errorMs;
    byId('clock-error').textContent = errorMs ? warningText(errorMs) : '';
  });

  return (view) => {
    const dependsOnClock = view?.run.progress.status === 'running' && !view.canControl;
    showError(dependsOnClock ? clock.errorMs() : undefined);
  };
}

function warningText(errorMs: number): string {
  const amount = amountInWords(Math.abs(errorMs));
  return errorMs > 0
    ? t`This device’s clock is ${amount} slow.`
    : t`This device’s clock is ${amount} fast.`;
}

function amountInWords(amountMs: number): string {
  const { unit, lengthMs } = LARGER_UNITS.find((one) => amountMs >= 2 * one.lengthMs) ?? SECONDS;
  const count = Math.round(amountMs / lengthMs);
  return count.toLocaleString(i18n.locale, { style: 'unit', unit, unitDisplay: 'long' });
}
