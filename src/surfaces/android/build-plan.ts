import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Appearance } from '@/core/appearance';
import { type Reading, readingAt } from '@/core/reading';
import type { EpochMs } from '@/core/time';
import { faceColors } from '@/faces/colors';
import { durationInWords } from '@/words/durations';
import { pomodoroNames, timerName } from '@/words/timer-names';

import { settingsAt, type Snapshot } from '../snapshot';
import { startLink } from '../start-link';
import { type SurfaceReading, surfaceReading } from '../surface-reading';
import { timerI18n } from '../timer-i18n';
import { noticeOf } from './notice';
import { argb } from './paint';
import { backdropPicture, facePicture, isTransparent, NO_BACKDROP, ON_WALLPAPER } from './pictures';
import type { Frame, Picture, Plan } from './plan';
import { createPool } from './pool';
import { type Moment, timelineOf } from './timeline';

// A whole time is set in a row in the first, and stacked in the second.
const WIDE_ROOM = { width: 800, height: 300 };
const TALL_ROOM = { width: 300, height: 800 };

export function buildPlan(snapshot: Snapshot, now: EpochMs): Plan {
  const { run } = snapshot;
  const i18n = timerI18n(snapshot.locale);
  const paths = createPool<string>(String);
  const pictures = createPool<Picture>(JSON.stringify);

  function frameOf(moment: Moment): Frame {
    const settings = appearanceAt(snapshot, moment.at);
    const words = surfaceReading(run, moment.at, i18n);
    const reading = faceReading(snapshot, moment, words, i18n);
    const colors = faceColors(settings, { ...ON_WALLPAPER, phaseColor: reading.phase?.colorHex });
    const backdrop = isTransparent(settings) ? NO_BACKDROP : backdropPicture(colors, paths);
    const rooms = moment.chronometer ? [WIDE_ROOM] : [WIDE_ROOM, TALL_ROOM];
    return {
      startsAt: moment.at,
      isBoundary: moment.isBoundary,
      title: moment.isOverview ? timerName(run, i18n) : words.title,
      description: describe(moment, words, i18n),
      chronometer: moment.chronometer,
      faces: rooms.map((room) => pictures.add(facePicture(settings, reading, room, paths))),
      backdrop: pictures.add(backdrop),
      isTransparent: isTransparent(settings),
      captionColor: argb(colors.controls),
      notice: noticeOf(snapshot, moment, words, argb(colors.text), i18n),
    };
  }

  const { moments, renewsAt } = timelineOf(snapshot, now);
  const frames = moments.map(frameOf);
  const durationSec = snapshot.lastPresetMinutes * 60;
  return {
    frames,
    pictures: pictures.items,
    paths: paths.items,
    channelName: i18n._(msg`Running timer`),
    pomodoroTile: { label: pomodoroNames(i18n).pomodoro, link: startLink({ mode: 'pomodoro' }) },
    presetTile: {
      label: durationInWords(durationSec, i18n),
      link: startLink({ mode: 'duration', durationSec }),
    },
    renewal: renewsAt === undefined ? undefined : { at: renewsAt },
  };
}

/** Surfaces show overtime as the finish. */
function appearanceAt(snapshot: Snapshot, at: EpochMs): Appearance {
  const settings = settingsAt(snapshot, at);
  return settings.endBehaviour === 'overtime'
    ? { ...settings, endBehaviour: 'checkmark' }
    : settings;
}

/** A picture can't tick, so beside a chronometer the face has the minutes only. */
function faceReading(
  snapshot: Snapshot,
  { at, minutes, isOverview }: Moment,
  { status, statusWord }: SurfaceReading,
  i18n: I18n,
): Reading {
  const reading = { ...readingAt(snapshot.run, at), status, label: statusWord };
  // Two empty places. Told of a whole minute, Small & Big keeps them big.
  const compact = { ...reading, time: '--', seconds: 60 };
  if (isOverview) return { ...compact, phase: undefined };
  if (minutes !== undefined) {
    return { ...compact, time: String(minutes).padStart(2, '0'), label: i18n._(msg`Minutes`) };
  }
  const isChecked =
    status === 'finished' && appearanceAt(snapshot, at).endBehaviour === 'checkmark';
  return isChecked ? compact : reading;
}

function describe({ minutes, isOverview }: Moment, words: SurfaceReading, i18n: I18n): string {
  if (isOverview || words.status === 'finished') return words.statusWord;
  const seconds = minutes === undefined ? words.seconds : minutes * 60;
  return `${words.statusWord}, ${durationInWords(seconds, i18n)}`;
}
