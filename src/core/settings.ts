import * as z from 'zod/mini';

import {
  DEFAULT_APPEARANCE,
  DOT_SHAPES,
  DOT_WEIGHTS,
  END_BEHAVIOURS,
  PALETTE_IDS,
  SCHEME_IDS,
  STYLE_IDS,
} from './appearance';
import { hexColorSchema } from './routine-schema';
import { DEFAULT_SOUND, SOUND_IDS } from './sounds';

export const ICON_IDS = ['default', 'amber', 'terminal', 'pocketLcd', 'vfdCyan'] as const;
export const KEEP_AWAKE_CHOICES = ['off', 'always', 'charging'] as const;

export type IconId = (typeof ICON_IDS)[number];
export type KeepAwake = (typeof KEEP_AWAKE_CHOICES)[number];

/** A missing or unreadable setting takes its default, and leaves the others as they are. */
export const settingsSchema = z.object({
  styleId: z.catch(z.enum(STYLE_IDS), DEFAULT_APPEARANCE.styleId),
  dotWeight: z.catch(z.literal(DOT_WEIGHTS), DEFAULT_APPEARANCE.dotWeight),
  dotShape: z.catch(z.enum(DOT_SHAPES), DEFAULT_APPEARANCE.dotShape),
  schemeId: z.catch(z.enum(SCHEME_IDS), DEFAULT_APPEARANCE.schemeId),
  customText: z.catch(z.optional(hexColorSchema), undefined),
  customBackground: z.catch(z.optional(hexColorSchema), undefined),
  palette: z.catch(z.enum(PALETTE_IDS), DEFAULT_APPEARANCE.palette),
  colorByPhase: z.catch(z.boolean(), DEFAULT_APPEARANCE.colorByPhase),
  endBehaviour: z.catch(z.enum(END_BEHAVIOURS), DEFAULT_APPEARANCE.endBehaviour),
  soundId: z.catch(z.enum(SOUND_IDS), DEFAULT_SOUND),
  haptics: z.catch(z.boolean(), true),
  ringUntilStopped: z.catch(z.boolean(), false),
  pomodoroWaitsForTap: z.catch(z.boolean(), false),
  speakPhases: z.catch(z.boolean(), false),
  countdownBeeps: z.catch(z.boolean(), false),
  keepAwake: z.catch(z.enum(KEEP_AWAKE_CHOICES), 'always'),
  landscape: z.catch(z.boolean(), false),
  showButton: z.catch(z.boolean(), false),
  iconId: z.catch(z.enum(ICON_IDS), 'default'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Whether the settings already have every value of the choice. */
export function hasChoice(settings: Settings, choice: Partial<Settings>): boolean {
  const values: Record<string, unknown> = settings;
  return Object.entries(choice).every(([key, value]) => values[key] === value);
}

/**
 * A palette overrides a custom text colour, and both override the scheme. This extends a choice so
 * that it also clears whatever would hide it.
 */
export function withOverridesCleared(choice: Partial<Settings>): Partial<Settings> {
  if (choice.schemeId) {
    return { palette: 'none', customText: undefined, customBackground: undefined, ...choice };
  }
  return choice.customText ? { palette: 'none', ...choice } : choice;
}
