import { joinCaption, wrapBetweenParts } from '@/core/caption';
import type { Countdown } from '@/core/run-schema';

import { captionOf } from './caption';
import { byId, textSetter } from './elements';
import { onChange } from './on-change';
import type { PagePart } from './view';
import { statusText, timeText, totalText, whyNoTimer } from './words';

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
    byId('total').textContent = run ? totalText(run.routine) : '';
    document.body.classList.toggle('has-timer', run !== undefined);
  });

  return (view) => {
    const time = view ? timeText(view.reading) : '';
    const label = view?.reading.label ?? '';
    const status = view ? statusText(view.reading) : '';
    const message = view ? undefined : whyNoTimer(new URL(location.href));
    setTime(time);
    setLabel(label);
    setStatus(status);
    setCaption(view ? wrapBetweenParts(captionOf(view)) : '');
    setMessageTitle(message?.title ?? '');
    setMessageText(message?.text ?? '');
    showHeading(view?.run);
    document.title = view ? joinCaption([time, status, label]) : appName;
  };
}
