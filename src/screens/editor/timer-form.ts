import type { UseFormReturn } from 'react-hook-form';

import type { TimerDraft } from '@/core/saved-timer';

/** Handed down as a prop. Each field watches its own value, so a keystroke redraws no other. */
export type TimerForm = UseFormReturn<TimerDraft>;

export type BlockPath = `routine.blocks.${number}` | 'routine.warmUp' | 'routine.coolDown';
