import * as z from 'zod/mini';

import { PALETTE_IDS, SCHEME_IDS, STYLE_IDS } from './appearance';
import { needsPro } from './pro';
import { ICON_IDS, type Settings } from './settings';
import { SOUND_IDS } from './sounds';

const featureSchema = z.object({ feature: z.enum(['editor', 'colors']) });

const choiceSchema = z.union([
  z.object({ styleId: z.enum(STYLE_IDS) }),
  z.object({ dotShape: z.literal('round') }),
  z.object({ schemeId: z.enum(SCHEME_IDS) }),
  z.object({ palette: z.enum(PALETTE_IDS) }),
  z.object({ colorByPhase: z.stringbool() }),
  z.object({ soundId: z.enum(SOUND_IDS) }),
  z.object({ iconId: z.enum(ICON_IDS) }),
]);

/** What brought someone to the Upgrade sheet: `?feature=editor`, `?styleId=flip`, or nothing. */
export interface UpgradeReason {
  feature?: z.infer<typeof featureSchema>['feature'];
  choice?: Partial<Settings>;
}

export function upgradeLink(choice: Partial<Settings>): string {
  const params = Object.entries(choice).map(([key, value]) => [key, String(value)]);
  return `/upgrade?${new URLSearchParams(params)}`;
}

/** Any link can open the sheet, so whatever is not a Pro feature or choice is ignored. */
export function readUpgradeReason(params: unknown): UpgradeReason {
  const choice = choiceSchema.safeParse(params).data;
  if (choice && needsPro(choice)) return { choice };
  return featureSchema.safeParse(params).data ?? {};
}
