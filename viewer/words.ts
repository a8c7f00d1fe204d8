import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

import { formatDuration } from '@/core/caption';
import type { Reading } from '@/core/reading';
import { type Routine, shownTotalSec } from '@/core/routine';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';

const SECONDS = { unit: 'second', lengthMs: SECOND_MS };
const LARGER_UNITS = [
  { unit: 'day', lengthMs: DAY_MS },
  { unit: 'hour', lengthMs: HOUR_MS },
  { unit: 'minute', lengthMs: MINUTE_MS },
];

export function timeText({ status, time }: Reading): string {
  return status === 'overtime' ? `+${time}` : time;
}

export function statusText({ status }: Reading): string {
  if (status === 'paused') return t`Paused`;
  if (status === 'finished') return t`Finished`;
  return status === 'overtime' ? t`Overtime` : '';
}

export function totalText(routine: Routine): string {
  const totalSec = shownTotalSec(routine);
  return `${t`Total`} ${formatDuration(totalSec * SECOND_MS)}`;
}

/** The server answers an unknown address with this page too, such as a link whose `#` became `%23`. */
export function whyNoTimer({ pathname, search, hash }: URL): { title: string; text: string } {
  const hasLink = hash !== '' || pathname !== '/' || search.includes('%23');
  return hasLink
    ? {
        title: t`Link invalid`,
        text: t`Check that the whole link was copied, or ask for a new one.`,
      }
    : {
        title: t`Shared timer`,
        text: t`Open a link shared from the app to watch its countdown here.`,
      };
}

export function clockErrorText(errorMs: number): string {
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
