import type { Reading } from '@/core/reading';

import { byId, setText } from './elements';
import type { MomentStore } from './moment';

/** The face is a picture, so the time and the label are on the page as text too. */
export function showTimeAsText($moment: MomentStore): void {
  const time = byId('time').appendChild(new Text());
  const label = byId('label');
  $moment.subscribe((moment) => {
    time.data = moment ? signedTime(moment.reading) : '';
    setText(label, moment?.reading.label ?? '');
  });
}

export function signedTime({ status, time }: Reading): string {
  return status === 'overtime' ? `+${time}` : time;
}
