import { advance, start } from '@/core/run';
import type { Countdown } from '@/core/run-schema';

import { describeEnd } from './caption-words';
import { i18nFor } from '../../../dev/testing/i18n';
import { WAITING_POMODORO } from '../../../dev/testing/timers';
import { at } from '../../../dev/testing/times';

const language = { preferredTags: () => [], formatClockTime: String };

test('a routine with waits ahead tells the time left, since its end is unknown', () => {
  const waiting = advance(start(WAITING_POMODORO, at('09:00:00')), at('09:40:00'));

  expect(describeEnd(waiting as Countdown, at('09:40:00'), i18nFor('en'), language)).toBe(
    '1:45:00 left',
  );
});
