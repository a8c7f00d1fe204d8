import type { EpochMs } from '@/core/time';

export const TOLERANCE_MS = 3000;
/** The `Date` header drops the fraction of its second. */
const HEADER_PRECISION_MS = 1000;

/**
 * What to add to this device's clock, if it is certain to be more than three seconds out. The
 * server read its own at some instant between `sentAt` and `answeredAt`, so a slow answer is no
 * evidence of a wrong clock.
 */
export function clockOffsetMs(
  dateHeader: string | null,
  sentAt: EpochMs,
  answeredAt: EpochMs,
): number | undefined {
  const serverSecond = Date.parse(dateHeader ?? '');
  const leastMs = serverSecond - answeredAt;
  const mostMs = serverSecond + HEADER_PRECISION_MS - sentAt;
  const isOut = leastMs > TOLERANCE_MS || mostMs < -TOLERANCE_MS;
  return isOut ? Math.round((leastMs + mostMs) / 2) : undefined;
}
