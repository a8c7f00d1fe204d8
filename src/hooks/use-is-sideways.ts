import { useWindowDimensions } from 'react-native';

const TALLEST_SIDEWAYS_PHONE = 500;

/** True for a phone on its side, which has width to spare and no height. False for a tablet. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height <= TALLEST_SIDEWAYS_PHONE;
}
