import type { ScaledSize } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

const MARGIN = 8;
const BAR_HEIGHT = 56;
const CAPTION_HEIGHT = 44;
const MENU_WIDTH = 132;
const RUN_BUTTONS_WIDTH = 292;

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

type TimerLayout = Record<'face' | 'caption' | 'menuBar' | 'runBar', Frame>;

/** The buttons keep their room while they are hidden, so the digits never move. */
export function timerLayout(
  window: Pick<ScaledSize, 'width' | 'height'>,
  insets: EdgeInsets,
): TimerLayout {
  const left = Math.max(insets.left, MARGIN);
  const top = Math.max(insets.top, MARGIN);
  const width = window.width - left - Math.max(insets.right, MARGIN);
  const height = window.height - top - Math.max(insets.bottom, MARGIN);
  const safe = { left, top, width, height };
  return width > height ? landscape(safe) : portrait(safe);
}

function portrait({ left, top, width, height }: Frame): TimerLayout {
  const runBarTop = top + height - BAR_HEIGHT;
  return {
    menuBar: { left, top, width, height: BAR_HEIGHT },
    face: { left, top: top + BAR_HEIGHT, width, height: height - 2 * BAR_HEIGHT - CAPTION_HEIGHT },
    caption: { left, top: runBarTop - CAPTION_HEIGHT, width, height: CAPTION_HEIGHT },
    runBar: { left, top: runBarTop, width, height: BAR_HEIGHT },
  };
}

/** Width is what limits the digits here, so everything else shares one row under them. */
function landscape({ left, top, width, height }: Frame): TimerLayout {
  const row = { top: top + height - BAR_HEIGHT, height: BAR_HEIGHT };
  const sideWidth = (width - RUN_BUTTONS_WIDTH) / 2;
  return {
    face: { left, top, width, height: height - BAR_HEIGHT },
    caption: { ...row, left, width: sideWidth },
    runBar: { ...row, left: left + sideWidth, width: RUN_BUTTONS_WIDTH },
    menuBar: { ...row, left: left + width - MENU_WIDTH, width: MENU_WIDTH },
  };
}
