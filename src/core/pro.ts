import type { SchemeId, StyleId } from './appearance';
import { DEFAULT_SETTINGS, hasChoice, type Settings } from './settings';
import { isProSound } from './sounds';

const FREE_STYLES: readonly StyleId[] = ['dotMatrix', 'sevenSeg'];
const FREE_SCHEMES: readonly SchemeId[] = ['transparent', 'dark', 'light'];

export function hasPro(isPaid: boolean, trialDaysLeft: number): boolean {
  return isPaid || trialDaysLeft > 0;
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
  return !hasChoice(settingsInEffect({ ...DEFAULT_SETTINGS, ...choice }, false), choice);
}
