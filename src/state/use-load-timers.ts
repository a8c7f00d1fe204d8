import { useEffect } from 'react';

import { useTimersStatus } from './database';
import { useApp } from './use-app';

/** Loads the saved timers, unless they already are. */
export function useLoadTimers(): 'loading' | 'failed' | 'loaded' {
  const { database } = useApp();
  useEffect(() => void database.loadTimers(), [database]);
  return useTimersStatus();
}
