import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { STYLE_IDS } from '@/core/appearance';
import { phasedTimer, singleTimer, STOPWATCH } from '@/core/modes';
import { readingAt } from '@/core/reading';
import { pause, reset, resume, stamp, type Transition } from '@/core/run';
import { stampedRunSchema } from '@/core/run-schema';
import { describeReading } from '@/screens/timer/describe-reading';
import { isRinging } from '@/state/ringer';
import { getStampedRun } from '@/state/run';
import { deleteTimer, saveTimer } from '@/state/saved-timers';
import { changeSettings } from '@/state/settings';
import { alertsFor } from '@/surfaces/alerts';
import { snapshotSchema } from '@/surfaces/snapshot';

import { createPhone } from '../dev/stand-ins/phone';
import type { FailingCall } from '../dev/stand-ins/process';
import { readRows } from '../dev/stand-ins/storage';
import {
  face,
  type OpenApp,
  openApp,
  perform,
  press,
  tapFace,
  wait,
} from '../dev/testing/drive-app';
import { POMODORO, tabata, THREE_TABATAS } from '../dev/testing/timers';

type Event = (open: OpenApp) => Promise<unknown>;

const action =
  (act: (open: OpenApp) => unknown): Event =>
  (open) =>
    perform(() => act(open));
const durations = fc.oneof(fc.nat(3000), fc.nat(60_000), fc.nat(4_000_000));

const taps = fc.constant<Event>(tapFace);
const buttons = fc
  .constantFrom('addMinute', 'goBack', 'skipPhase', 'reset', 'undo')
  .map((name) => action(({ app }) => app.run[name]()));
const choices = fc
  .constantFrom(
    singleTimer(6),
    POMODORO,
    STOPWATCH,
    THREE_TABATAS,
    tabata({ rounds: 99, hasGaps: true }),
    tabata({ rounds: 1, waitsForTap: true, warningsSec: [15, 5] }),
  )
  .map((timer) => action(({ app }) => app.run.load(timer)));
const edits = fc.oneof(
  fc
    .integer({ min: 1, max: 99 })
    .map((rounds) => action(({ app }) => saveTimer(app, tabata({ rounds }), 'mine'))),
  fc.constant(action(({ app }) => app.run.load(phasedTimer(saveTimer(app, tabata(), 'mine'))))),
  fc.constant(action(({ app }) => deleteTimer(app, 'mine'))),
  fc
    .constantFrom(...STYLE_IDS)
    .map((styleId) => action(({ app }) => changeSettings(app, { styleId }))),
);
const switches = fc
  .record({ ringUntilStopped: fc.boolean(), pomodoroWaitsForTap: fc.boolean() })
  .map((change) => action(({ app }) => changeSettings(app, change)));
const actions = fc.oneof(
  { arbitrary: taps, weight: 4 },
  { arbitrary: buttons, weight: 3 },
  choices,
  edits,
  switches,
);

/** Leaves a finish ringing, for the next event to meet. */
const ringings = fc.constant<Event>(async ({ app }) => {
  await perform(() => changeSettings(app, { ringUntilStopped: true }));
  await perform(() => app.run.load(singleTimer(5)));
  await perform(app.run.toggle);
  await wait(5000);
  expect(isRinging(app)).toBe(true);
});

const waits = fc.nat(25_000).map(
  (ms): Event =>
    () =>
      wait(ms),
);

const absences = durations.map((ms): Event => async ({ phone }) => {
  await perform(() => phone.isInFront.set(false));
  await wait(ms);
  await perform(() => phone.isInFront.set(true));
});

const kills = durations.map((ms): Event => async (open) => {
  const { changedAt } = getStampedRun(open.app);
  await open.kill();
  await wait(ms);
  Object.assign(open, await openApp(open.phone));
  // An app that had lost the last change would still agree with itself.
  expect(getStampedRun(open.app).changedAt).toBe(changedAt);
});

/** The app is not told of a new time. It finds out at its next wake-up. */
const clockJumps = fc.integer({ min: -600_000, max: 600_000 }).map((ms): Event => async () => {
  jest.setSystemTime(Date.now() + ms);
  await wait(1500);
});

const voiceActions = fc.constantFrom<Transition>(pause, resume, reset).map((transition) =>
  action(({ phone }) => {
    const shown = snapshotSchema.parse(phone.shownSnapshot);
    const changed = stamp(transition(shown.run, Date.now()), shown, Date.now());
    phone.shownSnapshot = { ...shown, ...changed };
    phone.outsideRun.set(changed);
  }),
);

/** A service fails during an action. Once it works again, the person does as the banner says. */
const failures = fc
  .tuple(fc.constantFrom<FailingCall>('save', 'schedule', 'surfaces'), actions)
  .map(([call, event]): Event => async (open) => {
    open.phone.failing.add(call);
    await event(open);
    open.phone.failing.clear();
    while (screen.queryByRole('alert')) await press('Try again');
  });

const events = fc.oneof(
  { arbitrary: actions, weight: 6 },
  waits,
  ringings,
  absences,
  kills,
  clockJumps,
  voiceActions,
  failures,
);

function expectAgreement({ app, phone }: OpenApp) {
  const now = Date.now();
  const { run } = stampedRunSchema.parse(JSON.parse(String(readRows(phone.disk, 'state').run)));

  expect(face()).toHaveAccessibleName(describeReading(readingAt(run, now), app.i18n));
  expect(phone.shownSnapshot?.run).toEqual(run);
  expect(phone.pendingAlerts).toEqual(alertsFor(snapshotSchema.parse(phone.shownSnapshot), now));
  expect(isRinging(app) && run.progress.status !== 'finished').toBe(false);
}

test.each([1, 2])(
  'through storm %i, the face, the stored run, the alerts, the surfaces and the ringing agree',
  async (seed) => {
    const open = await openApp(createPhone({ permission: 'granted' }));
    await tapFace();

    for (const event of fc.sample(events, { seed, numRuns: 130, unbiased: true })) {
      await event(open);
      expectAgreement(open);
    }
  },
);
