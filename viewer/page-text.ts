import { t } from '@lingui/core/macro';

import { formatDuration, joinCaption } from '@/core/caption';
import type { Reading } from '@/core/reading';
import { totalMs } from '@/core/routine';
import type { Countdown } from '@/core/run-schema';

import { captionOf } from './caption';
import { byId, textSetter } from './elements';
import { onChange } from './on-change';
import type { PagePart } from './timer';

/** The page's words. The face is a picture, so its time and label are there as text too. */
export function createPageText(): PagePart {
  const appName = document.title;
  const setTime = textSetter('time');
  const setLabel = textSetter('label');
  const setStatus = textSetter('status');
  const setCaption = textSetter('caption');
  const setMessageTitle = textSetter('message-title');
  const setMessageText = textSetter('message-text');
  const showHeading = onChange((run: Countdown | undefined) => {
    byId('name').textContent = run?.name ?? '';
    byId('total').textContent = run ? `${t`Total`} ${formatDuration(totalMs(run.routine))}` : '';
    document.body.classList.toggle('has-timer', run !== undefined);
  });

  return (view) => {
    const time = view ? signedTime(view.reading) : '';
    const label = view?.reading.label ?? '';
    const status = view ? statusText(view.reading) : '';
    const message = view ? undefined : whyNoTimer();
    setTime(time);
    setLabel(label);
    setStatus(status);
    setCaption(view ? captionOf(view) : '');
    setMessageTitle(message?.title ?? '');
    setMessageText(message?.text ?? '');
    showHeading(view?.run);
    document.title = view ? joinCaption([time, status, label]) : appName;
  };
}

function signedTime({ status, time }: Reading): string {
  return status === 'overtime' ? `+${time}` : time;
}

function statusText({ status }: Reading): string {
  if (status === 'paused') return t`Paused`;
  if (status === 'finished') return t`Finished`;
  return status === 'overtime' ? t`Overtime` : '';
}

/** The server answers an unknown address with this page too, such as a link whose `#` became `%23`. */
function whyNoTimer(): { title: string; text: string } {
  const { pathname, search, hash } = location;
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
