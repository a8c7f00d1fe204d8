import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './text';

/** How much larger than usual text is drawn, for widths that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
