import { useEffect } from 'react';

import { type TimersStatus, useTimersStatus } from '@/state/database';
import { useApp } from '@/state/use-app';

/** Loads the saved timers, unless they already are. */
export function useLoadTimers(): TimersStatus {
  const { database } = useApp();
  useEffect(() => void database.loadTimers(), [database]);
  return useTimersStatus();
}
