import { useRef } from 'react';

import { useApp } from '@/state/use-app';
import { DOUBLE_TAP_MS } from '@/ui/double-tap';

/**
 * For buttons that take each other's places. The handlers that this wraps all ignore the second tap
 * of a double tap, which was aimed at the button that was there before.
 */
export function useFirstTapOnly(): (onPress: () => void) => () => void {
  const { clock } = useApp().services;
  const lastTapAt = useRef(-Infinity);

  return (onPress) => () => {
    if (Math.abs(clock.now() - lastTapAt.current) < DOUBLE_TAP_MS) return;
    lastTapAt.current = clock.now();
    onPress();
  };
}
