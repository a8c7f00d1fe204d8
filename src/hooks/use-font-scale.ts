import { useWindowDimensions } from 'react-native';

/** The 200 % that WCAG asks for. Any larger, and a German word no longer fits a phone's line. */
export const MAX_FONT_SCALE = 2;

/** How much larger than usual text is drawn, for widths that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
