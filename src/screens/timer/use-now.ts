import type { EpochMs } from '@/core/time';
import { useReading } from '@/state/ticker';
import { useApp } from '@/state/use-app';

/** The time now. The component renders again at each tick, because the reading then changes. */
export function useNow(): EpochMs {
  useReading();
  return useApp().services.clock.now();
}
