import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { LIMITS } from '@/core/limits';
import { withoutUnusedRest } from '@/core/routine';
import { nameSchema } from '@/core/routine-schema';
import { timerDefinitionSchema, type UnfinishedTimer } from '@/core/saved-timer';

import { newBlock } from './starting-values';

/** Each field watches only its own value, so a keystroke re-renders no other row. */
export type TimerForm = UseFormReturn<UnfinishedTimer>;

export type OptionalPart = 'warmUp' | 'setRest' | 'coolDown';

export type BlockPath = `routine.blocks.${number}` | `routine.${OptionalPart}`;

/** The name may be left empty, because Save then uses the one that its field suggests. */
export const timerFormSchema = z.extend(timerDefinitionSchema, {
  name: nameSchema(LIMITS.timerNameLength),
  routine: z.pipe(z.transform(withoutUnusedRest), timerDefinitionSchema.shape.routine),
});

/** With one set, the form keeps a hidden rest ready for a second set. That rest is not saved. */
export function useTimerForm(timer: UnfinishedTimer): TimerForm {
  const { i18n } = useLingui();
  const { routine } = timer;
  const setRest = routine.sets === 1 ? newBlock('recover', i18n) : routine.setRest;
  return useForm<UnfinishedTimer>({
    defaultValues: { namesToAdd: '', ...timer, routine: { ...routine, setRest } },
    resolver: zodResolver(timerFormSchema),
  });
}
