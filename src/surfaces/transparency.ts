import type { Appearance, StyleId } from '@/core/appearance';

/** The cards, the glass and the tube are part of these styles, so their background always stays. */
const OPAQUE_STYLES: readonly StyleId[] = ['flip', 'pocketLcd', 'crt'];

/** Whether a system surface leaves out its background, where it is able to. */
export function isTransparent({ schemeId, customBackground, styleId }: Appearance): boolean {
  return schemeId === 'transparent' && !customBackground && !OPAQUE_STYLES.includes(styleId);
}
