import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Appearance } from '@/core/appearance';
import { readingAt } from '@/core/reading';
import type { EpochMs } from '@/core/time';
import { faceColors } from '@/faces/colors';
import type { FaceContent } from '@/faces/scene';
import { durationInWords } from '@/words/durations';
import { pomodoroNames, timerName } from '@/words/timer-names';

import { settingsAt, type Snapshot } from '../snapshot';
import { startLink } from '../start-link';
import { type SurfaceReading, surfaceReading } from '../surface-reading';
import { timerI18n } from '../timer-i18n';
import { isTransparent } from '../transparency';
import { notificationContent } from './notification-content';
import { argb } from './paint';
import {
  backdropPicture,
  facePicture,
  NO_BACKDROP,
  ON_WALLPAPER,
  type PictureParts,
} from './pictures';
import type { Picture, PictureShape, Plan, PlanEntry } from './plan';
import { createPool } from './pool';
import { type Redraw, timelineOf } from './timeline';

// The face lays a whole time out in one row at the wide size, and stacks it at the tall one.
const WIDE = { width: 800, height: 300 };
const TALL = { width: 300, height: 800 };

const EMPTY_MINUTES = '--';

/** The command that starts a part of a path, such as `M13.7,0.9`. The group makes `split` keep it. */
const MOVE_COMMAND = /(M[\d.,-]+)/;

export function buildPlan(snapshot: Snapshot, now: EpochMs): Plan {
  const { run } = snapshot;
  const i18n = timerI18n(snapshot.locale);
  const pictures = createPool<Picture>(JSON.stringify);
  const shapes = createPool<PictureShape>(JSON.stringify);
  const paths = createPool<string>(String);
  const parts: PictureParts = { shapes, paths };

  function entryOf(redraw: Redraw): PlanEntry {
    const appearance = appearanceAt(snapshot, redraw.at);
    const reading = surfaceReading(run, redraw.at, i18n);
    const face = faceContent(snapshot, redraw, reading, i18n);
    const colors = faceColors(appearance, { ...ON_WALLPAPER, phaseColor: face.phase?.colorHex });
    const backdrop = isTransparent(appearance) ? NO_BACKDROP : backdropPicture(colors, parts);
    const sizes = redraw.chronometer ? [WIDE] : [WIDE, TALL];
    return {
      startsAt: redraw.at,
      isBoundary: redraw.isBoundary,
      title: redraw.isOverview ? timerName(run, i18n) : reading.title,
      description: describe(redraw, reading, i18n),
      chronometer: redraw.chronometer,
      faces: sizes.map((size) => pictures.add(facePicture(appearance, face, size, parts))),
      backdrop: pictures.add(backdrop),
      isTransparent: isTransparent(appearance),
      captionColor: argb(colors.controls),
      notification: notificationContent(snapshot, redraw, reading, argb(colors.text), i18n),
    };
  }

  const { redraws, renewsAt } = timelineOf(snapshot, now);
  const entries = redraws.map(entryOf);
  const durationSec = snapshot.lastPresetMinutes * 60;
  return {
    entries,
    pictures: pictures.items,
    shapes: shapes.items,
    ...splitIntoPieces(paths.items),
    channelName: i18n._(msg`Running timer`),
    pomodoroTile: { label: pomodoroNames(i18n).pomodoro, link: startLink({ mode: 'pomodoro' }) },
    presetTile: {
      label: durationInWords(durationSec, i18n),
      link: startLink({ mode: 'duration', durationSec }),
    },
    renewal: renewsAt === undefined ? undefined : { at: renewsAt },
  };
}

/** A face can have hundreds of dots that differ only in where they start, so they share the rest. */
function splitIntoPieces(pathData: string[]): Pick<Plan, 'paths' | 'pathPieces'> {
  const pieces = createPool<string>(String);
  const paths = pathData.map((path) => ({ pieces: path.split(MOVE_COMMAND).map(pieces.add) }));
  return { paths, pathPieces: pieces.items };
}

/** Surfaces show overtime as the finish. */
function appearanceAt(snapshot: Snapshot, at: EpochMs): Appearance {
  const settings = settingsAt(snapshot, at);
  return settings.endBehaviour === 'overtime'
    ? { ...settings, endBehaviour: 'checkmark' }
    : settings;
}

/**
 * A picture can't tick, so beside a chronometer the face has the minutes only. It is never given
 * the warning, because the surfaces keep their colours.
 */
function faceContent(
  snapshot: Snapshot,
  { at, minutes, isOverview }: Redraw,
  { status, statusWord, time }: SurfaceReading,
  i18n: I18n,
): FaceContent {
  if (isOverview) return { status, time: EMPTY_MINUTES, label: statusWord };

  const { phase } = readingAt(snapshot.run, at);
  if (minutes !== undefined) {
    return { status, phase, time: String(minutes).padStart(2, '0'), label: i18n._(msg`Minutes`) };
  }
  // The checkmark comes out larger on a face of two digits than on one with a whole time.
  const hasCheckmark =
    status === 'finished' && appearanceAt(snapshot, at).endBehaviour === 'checkmark';
  return { status, phase, time: hasCheckmark ? EMPTY_MINUTES : time, label: statusWord };
}

function describe({ minutes, isOverview }: Redraw, reading: SurfaceReading, i18n: I18n): string {
  if (isOverview || reading.status === 'finished') return reading.statusWord;
  const seconds = minutes === undefined ? reading.seconds : minutes * 60;
  return `${reading.statusWord}, ${durationInWords(seconds, i18n)}`;
}
