import type { ScaledSize } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

/** The caption grows this far with the system's text size, and the face gives up the room. */
export const MAX_CAPTION_SCALE = 1.4;

const MARGIN = 8;
/** With its navigation bar hidden, Android reports no inset at the bottom. */
const BOTTOM_MARGIN = 16;
const PROGRESS_HEIGHT = 10;
const MENU_BUTTON = 44;
const MENU_WIDTH = 3 * MENU_BUTTON;
/** On a small phone, the caption gives up its centring for more room. */
const MIN_CENTRED_CAPTION_WIDTH = 300;

export interface Rect {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** `gestures` is where a touch counts as one on the face. It overlaps no row of buttons. */
type Part = 'face' | 'gestures' | 'progress' | 'caption' | 'menu' | 'runButtons' | 'undo';
type TimerLayout = Record<Part, Rect>;

interface Screen extends Pick<ScaledSize, 'width' | 'height' | 'fontScale'> {
  insets: EdgeInsets;
  isSideways: boolean;
  hasMainButton: boolean;
}

/** Everything keeps its room while it is hidden, so the digits never move. */
export function timerLayout(screen: Screen): TimerLayout {
  const { insets } = screen;
  const left = Math.max(insets.left, MARGIN);
  const top = Math.max(insets.top, MARGIN);
  const width = screen.width - left - Math.max(insets.right, MARGIN);
  const height = screen.height - top - Math.max(insets.bottom, BOTTOM_MARGIN);
  const safe = { left, top, width, height };
  return screen.isSideways ? sideways(safe, screen) : upright(safe, screen);
}

/** The menu and Undo are above the face. The caption, the bar and the buttons are under it. */
function upright(safe: Rect, screen: Screen): TimerLayout {
  const menu = { ...safe, height: MENU_BUTTON };
  const runButtons = bottomOf(safe, 52);
  const progress = above(runButtons, PROGRESS_HEIGHT);
  const caption = above(progress, captionHeight(56, screen));
  const top = menu.top + menu.height;
  return {
    menu,
    undo: centred(menu, safe.width - 4 * MENU_BUTTON),
    gestures: { left: 0, top, width: screen.width, height: runButtons.top - top },
    face: { ...safe, top, height: caption.top - top },
    progress: centred(progress, Math.min(safe.width - 48, 480)),
    caption,
    runButtons: centred(runButtons, Math.min(safe.width, 340)),
  };
}

/** There is no height to spare, so one row holds the menu, the caption and the buttons. */
function sideways(safe: Rect, screen: Screen): TimerLayout {
  const row = bottomOf(safe, captionHeight(46, screen) + PROGRESS_HEIGHT);
  const buttonsWidth = (screen.hasMainButton ? 5 : 4) * 50;
  const buttonsLeft = row.left + row.width - buttonsWidth;
  const between = {
    ...row,
    left: row.left + MENU_WIDTH,
    width: row.width - MENU_WIDTH - buttonsWidth,
  };
  const underDigits = centred(row, row.width - 2 * buttonsWidth);
  const middle = underDigits.width >= MIN_CENTRED_CAPTION_WIDTH ? underDigits : between;
  const progress = bottomOf(middle, PROGRESS_HEIGHT);
  return {
    menu: { ...row, width: MENU_WIDTH },
    undo: { left: buttonsLeft, top: safe.top, width: buttonsWidth, height: MENU_BUTTON },
    gestures: { left: 0, top: 0, width: screen.width, height: row.top },
    face: { ...safe, height: row.top - safe.top },
    progress: centred(progress, progress.width - 32),
    caption: above(progress, row.height - PROGRESS_HEIGHT),
    runButtons: { ...row, left: buttonsLeft, width: buttonsWidth },
  };
}

/** Larger text needs taller lines, and more of them. */
function captionHeight(usualHeight: number, { fontScale }: Screen): number {
  const scale = Math.min(Math.max(fontScale, 1), MAX_CAPTION_SCALE);
  return Math.round(usualHeight * scale * scale);
}

function bottomOf(rect: Rect, height: number): Rect {
  return { ...rect, top: rect.top + rect.height - height, height };
}

function above(rect: Rect, height: number): Rect {
  return { ...rect, top: rect.top - height, height };
}

function centred(rect: Rect, width: number): Rect {
  return { ...rect, left: rect.left + (rect.width - width) / 2, width };
}
