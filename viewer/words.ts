import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ReadingStatus } from '@/core/reading';

import { byId, setText } from './elements';
import type { MomentStore } from './moment';
import { signedTime } from './time-text';

const STATUS_WORDS: Partial<Record<ReadingStatus, MessageDescriptor>> = {
  paused: msg`Paused`,
  finished: msg`Finished`,
  overtime: msg`Overtime`,
};

const NO_LINK = {
  title: msg`Shared timer`,
  text: msg`Open a link shared from the app to watch its countdown here.`,
};

const INVALID_LINK = {
  title: msg`Link invalid`,
  text: msg`Check that the whole link was copied, or ask for a new one.`,
};

/** The status under the face, and with the time in the tab's title. */
export function showStatus($moment: MomentStore, i18n: I18n): void {
  const appName = document.title;
  const statusLine = byId('status');
  $moment.subscribe((moment) => {
    const word = moment && STATUS_WORDS[moment.reading.status];
    const status = word ? i18n._(word) : '';
    const title = moment ? [signedTime(moment.reading), status, moment.reading.label] : [appName];
    setText(statusLine, status);
    document.title = title.filter(Boolean).join(' · ');
  });
}

/** Says why there is no timer, when there is none. */
export function showNotice($moment: MomentStore, i18n: I18n): void {
  function update(): void {
    const { title, text } = location.hash ? INVALID_LINK : NO_LINK;
    const hasTimer = $moment.get() !== undefined;
    setText(byId('notice-title'), hasTimer ? '' : i18n._(title));
    setText(byId('notice-text'), hasTimer ? '' : i18n._(text));
  }

  window.addEventListener('hashchange', update);
  update();
}
