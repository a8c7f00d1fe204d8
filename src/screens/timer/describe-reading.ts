import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Reading, ReadingStatus } from '@/core/reading';
import type { WarningLevel } from '@/core/warnings';
import { durationInWords } from '@/words/durations';

const STATUS_WORDS: Record<ReadingStatus, MessageDescriptor> = {
  idle: msg`ready`,
  running: msg`running`,
  paused: msg`paused`,
  gap: msg`about to start`,
  finished: msg`finished`,
  overtime: msg`finished`,
};

const WARNING_WORDS: Record<WarningLevel, MessageDescriptor> = {
  first: msg`time warning`,
  second: msg`final time warning`,
};

/** For a screen reader: "Work 2 of 4, 14 minutes 3 seconds left, running". */
export function describeReading(reading: Reading, i18n: I18n): string {
  const status = i18n._(STATUS_WORDS[reading.status]);
  return [
    describePhase(reading, i18n),
    describeTime(reading, i18n),
    status,
    describeWarning(reading, i18n),
  ]
    .filter((part) => part !== '')
    .join(', ');
}

export function describeWarning({ warning }: Reading, i18n: I18n): string {
  return warning ? i18n._(WARNING_WORDS[warning]) : '';
}

function describePhase({ phase }: Reading, i18n: I18n): string {
  if (!phase) return i18n._(msg`Stopwatch`);
  if (!phase.round) return phase.name;
  const { name } = phase;
  const { current, total } = phase.round;
  return i18n._(msg`${name} ${current} of ${total}`);
}

function describeTime({ status, phase, seconds }: Reading, i18n: I18n): string {
  if (status === 'finished') return '';
  const duration = durationInWords(seconds, i18n);
  if (status === 'overtime') return i18n._(msg`${duration} over`);
  return phase ? i18n._(msg`${duration} left`) : duration;
}
