import { isCount, LIMITS } from '@/core/limits';
import { sortWarnings } from '@/core/warnings';

// The picker has a field for each warning. A field holds a time left in seconds, zero for no
// warning, or NaN while its text can't be read.

export function fieldsFor(warningsSec: number[]): number[] {
  return Array.from({ length: LIMITS.warnings }, (_, index) => warningsSec[index] ?? 0);
}

/** The valid warnings, in the order in which they come. The same time twice is one warning. */
export function warningsIn(fields: number[]): number[] {
  const valid = fields.filter((seconds) => isCount(seconds, LIMITS.maxBlockSec));
  return sortWarnings([...new Set(valid)]);
}

/** The fields after a time is ticked or unticked. A third warning replaces the oldest. */
export function toggleWarning(fields: number[], seconds: number): number[] {
  if (fields.includes(seconds)) return fields.map((other) => (other === seconds ? 0 : other));
  const filled = fields.filter((other) => other > 0);
  return fieldsFor([...filled, seconds].slice(-LIMITS.warnings));
}
