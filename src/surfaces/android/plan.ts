import type { RunStatus } from '@/core/run';
import type { EpochMs } from '@/core/time';
import type { Box, Placement } from '@/faces/scene';

// The Kotlin module gets a plan as JSON, and Plan.kt reads each of these fields.

/** `#AARRGGBB`: Android puts the alpha first. */
export type Argb = string;

/** All that the surfaces show from now on, unless someone changes the run. */
export interface Plan {
  /** In order of time. Each shows until the next begins. */
  entries: PlanEntry[];
  pictures: Picture[];
  shapes: PictureShape[];
  paths: PlanPath[];
  pathPieces: string[];
  channelName: string;
  pomodoroTile: Button;
  presetTile: Button;
  /** When to ask the app for the next plan. Absent when this one reaches the end of the run. */
  renewal?: { at: EpochMs };
}

export interface PlanEntry {
  startsAt: EpochMs;
  /** A phase ends as this entry starts, so an alert wakes the phone anyway. */
  isBoundary: boolean;
  title: string;
  /** The face in words, for a screen reader. */
  description: string;
  chronometer?: Chronometer;
  /** Indexes into `pictures`: the same face in each arrangement. The best fit is drawn. */
  faces: number[];
  /** An index into `pictures`. It is stretched to fill the surface. */
  backdrop: number;
  isTransparent: boolean;
  captionColor: Argb;
  notification?: NotificationContent;
}

/** The system counts these seconds by itself. */
export interface Chronometer {
  zeroAt: EpochMs;
  countsDown: boolean;
}

/** What the ongoing notification has besides the entry's title, face and chronometer. */
export interface NotificationContent {
  /** Once swiped away, the notification stays away until this changes. */
  key: string;
  status: Exclude<RunStatus, 'idle'>;
  text: string;
  /** For a Live Update's status chip. Empty where the chronometer fills it. */
  chipText: string;
  color: Argb;
  isOngoing: boolean;
  buttons: Button[];
}

interface Button {
  label: string;
  /** Comes back through the headless task. */
  link: string;
}

export interface Picture {
  bounds: Box;
  /** Indexes into `shapes`, from back to front. */
  shapes: number[];
  texts: PictureText[];
}

export interface PictureShape extends Placement {
  /** An index into `paths`. */
  path: number;
  /** With a gradient, only its alpha counts. */
  color: Argb;
  /** Zero fills the path. */
  strokeWidth: number;
  gradient?: Gradient;
}

interface PlanPath {
  /** Indexes into `pathPieces`. Joined in this order, the pieces are SVG path data. */
  pieces: number[];
}

/** In the path's own units. A radial one runs from its centre to a point on its rim. */
export interface Gradient {
  isRadial: boolean;
  fromX: number;
  fromY: number;
  toX: number;
  toY: number;
  stops: { color: Argb; position: number }[];
}

/** One line in the system font, centred in its box and narrowed if it would not fit. */
export interface PictureText {
  text: string;
  box: Box;
  fontSize: number;
  isBold: boolean;
  color: Argb;
  /** Zero fills the letters. */
  strokeWidth: number;
}
