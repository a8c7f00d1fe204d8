import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useApp } from '@/state/use-app';
import { DOUBLE_TAP_MS } from '@/ui/double-tap';

interface DoubleTapGuard {
  isGuarding: boolean;
  startGuarding(): void;
}

/**
 * When a tap closes a sheet, the second tap of a double tap would land on the screen behind it.
 * So the screen ignores touches until a moment after it is back, and after `startGuarding`.
 */
export function useDoubleTapGuard(): DoubleTapGuard {
  const { clock } = useApp().services;
  const isFocused = useIsFocused();
  const [isGuarding, setIsGuarding] = useState(false);
  if (!isFocused && !isGuarding) setIsGuarding(true);

  useEffect(() => {
    if (!isFocused || !isGuarding) return undefined;
    return clock.wakeAfter(DOUBLE_TAP_MS, () => setIsGuarding(false));
  }, [isFocused, isGuarding, clock]);

  return { isGuarding, startGuarding: () => setIsGuarding(true) };
}
