import { createClock } from './clock';
import { createClockWarning } from './clock-warning';
import { createControls } from './controls';
import { createFace } from './face';
import { fadeButtonsAtRest } from './fading-buttons';
import { offerFullScreen } from './full-screen';
import { activateLanguage } from './language';
import { createPageText } from './page-text';
import { createProgressBar } from './progress-bar';
import { createSounds } from './sounds';
import { createTimer } from './timer';
import type { PagePart } from './view';
import { createWakeLock } from './wake-lock';

document.documentElement.lang = activateLanguage(navigator.languages);

const clock = createClock(() => timer.update());
const timer = createTimer(clock, (view) => parts.forEach((show) => show(view)));
const parts: PagePart[] = [
  createPageText(),
  createProgressBar(),
  createControls(timer),
  createClockWarning(clock),
  createSounds(),
  createWakeLock(),
  createFace(),
];

offerFullScreen();
fadeButtonsAtRest();
timer.update();
