import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Command, CommandResult } from '@/core/command';
import { timerName } from '@/words/timer-names';

export const CANNOT_RING = msg`The timer is running, but it can’t ring: notifications are off`;

/** What to tell someone who gave a command from outside the app. */
export function replyTo(command: Command, result: CommandResult, i18n: I18n): string {
  switch (result.outcome) {
    case 'needsConfirmation':
      return i18n._(msg`A timer is already in progress. Replace it?`);
    case 'noTimerRunning':
      return i18n._(msg`No timer running`);
    case 'durationOutOfRange':
      return i18n._(msg`A timer can last from 5 seconds to 180 minutes`);
    case 'done': {
      const timer = timerName(result.run, i18n);
      const replies = {
        start: msg`Started: ${timer}`,
        pause: msg`Timer paused`,
        resume: msg`Timer resumed`,
        reset: msg`Timer reset`,
      };
      return i18n._(replies[command.type]);
    }
  }
}
