import type { ScaledSize } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

/** The caption grows this far with the system's text size, and the face gives up the room. */
export const MAX_CAPTION_SCALE = 1.4;

const MARGIN = 8;
/** With its navigation bar hidden, Android reports no inset at the bottom. */
const BOTTOM_MARGIN = 16;
const PROGRESS_HEIGHT = 10;
const MAX_PROGRESS_WIDTH = 480;
const MENU_BUTTON = 44;
const MENU_WIDTH = 3 * MENU_BUTTON;
const RUN_BUTTON = 50;
const MAX_RUN_BUTTONS_WIDTH = 340;
const ROOMY_CAPTION_WIDTH = 300;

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

/** The same place, measured from the corner of the view that holds it. */
export function within(parent: Rect, rect: Rect): Rect {
  return { ...rect, left: rect.left - parent.left, top: rect.top - parent.top };
}

/** The menu and Undo are above the face. The caption, the bar and the buttons are under it. */
function upright(safe: Rect, screen: Screen): TimerLayout {
  const menu = { ...safe, height: MENU_BUTTON };
  const runButtons = bottomOf(safe, RUN_BUTTON);
  const progress = above(runButtons, PROGRESS_HEIGHT);
  const caption = above(progress, captionHeight(58, screen));
  const top = menu.top + menu.height;
  return {
    menu,
    undo: centred(menu, safe.width - 4 * MENU_BUTTON),
    gestures: { left: 0, top, width: screen.width, height: runButtons.top - top },
    face: { ...safe, top, height: caption.top - top },
    progress: barIn(progress),
    caption,
    runButtons: centred(runButtons, Math.min(safe.width, MAX_RUN_BUTTONS_WIDTH)),
  };
}

/** There is no height to spare, so one row holds the menu, the caption or Undo, and the buttons. */
function sideways(safe: Rect, screen: Screen): TimerLayout {
  const buttonsWidth = (screen.hasMainButton ? 5 : 4) * RUN_BUTTON;
  const underDigits = centred(safe, safe.width - 2 * buttonsWidth);
  const betweenButtons = {
    ...safe,
    left: safe.left + MENU_WIDTH,
    width: safe.width - MENU_WIDTH - buttonsWidth,
  };
  // On a small phone, the caption first gives up its centring, and then takes another line.
  const column = underDigits.width >= ROOMY_CAPTION_WIDTH ? underDigits : betweenButtons;
  const textHeight = captionHeight(column.width >= ROOMY_CAPTION_WIDTH ? 46 : 64, screen);
  const progress = bottomOf(column, PROGRESS_HEIGHT);
  const caption = above(progress, textHeight);
  const row = bottomOf(safe, textHeight + PROGRESS_HEIGHT);
  return {
    menu: { ...row, width: MENU_WIDTH },
    undo: caption,
    gestures: { left: 0, top: 0, width: screen.width, height: row.top },
    face: { ...safe, height: row.top - safe.top },
    progress: barIn(progress),
    caption,
    runButtons: rightOf(row, buttonsWidth),
  };
}

function barIn(rect: Rect): Rect {
  return centred(rect, Math.min(0.88 * rect.width, MAX_PROGRESS_WIDTH));
}

/** The scale counts twice, because larger text needs taller lines and also more of them. */
function captionHeight(usualHeight: number, { fontScale }: Screen): number {
  const scale = Math.min(Math.max(fontScale, 1), MAX_CAPTION_SCALE);
  return Math.round(usualHeight * scale * scale);
}

function bottomOf(rect: Rect, height: number): Rect {
  return { ...rect, top: rect.top + rect.height - height, height };
}

function rightOf(rect: Rect, width: number): Rect {
  return { ...rect, left: rect.left + rect.width - width, width };
}

function above(rect: Rect, height: number): Rect {
  return { ...rect, top: rect.top - height, height };
}

function centred(rect: Rect, width: number): Rect {
  return { ...rect, left: rect.left + (rect.width - width) / 2, width };
}
