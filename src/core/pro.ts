import type { SchemeId, StyleId } from './appearance';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { isProSound } from './sounds';
import { type Trial, trialDaysLeft } from './trial';

const FREE_STYLES: readonly StyleId[] = ['dotMatrix', 'sevenSeg'];
const FREE_SCHEMES: readonly SchemeId[] = ['transparent', 'dark', 'light'];

export function hasPro(trial: Trial, purchased: boolean): boolean {
  return purchased || trialDaysLeft(trial) > 0;
}

/**
 * The one list of what needs Pro, for the screens, the links and the system surfaces. The chosen
 * settings stay stored, so a purchase brings them back.
 */
export function settingsInEffect(chosen: Settings, isPro: boolean): Settings {
  if (isPro) return chosen;
  return {
    ...chosen,
    styleId: FREE_STYLES.includes(chosen.styleId) ? chosen.styleId : DEFAULT_SETTINGS.styleId,
    schemeId: FREE_SCHEMES.includes(chosen.schemeId) ? chosen.schemeId : DEFAULT_SETTINGS.schemeId,
    dotShape: 'square',
    customText: undefined,
    customBackground: undefined,
    palette: 'none',
    colorByPhase: false,
    soundId: isProSound(chosen.soundId) ? DEFAULT_SETTINGS.soundId : chosen.soundId,
    iconId: 'default',
  };
}

/** Whether a choice would have no effect without Pro. */
export function needsPro(choice: Partial<Settings>): boolean {
  const free: Record<string, unknown> = settingsInEffect({ ...DEFAULT_SETTINGS, ...choice }, false);
  return Object.entries(choice).some(([key, value]) => free[key] !== value);
}
