import type { UseFormReturn } from 'react-hook-form';

import type { TimerDraft } from '@/core/saved-timer';

/** Each field watches only its own value, so a keystroke re-renders no other row. */
export type TimerForm = UseFormReturn<TimerDraft>;

export type OptionalPart = 'warmUp' | 'setRest' | 'coolDown';

export type BlockPath = `routine.blocks.${number}` | `routine.${OptionalPart}`;
