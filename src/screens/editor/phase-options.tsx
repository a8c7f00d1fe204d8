import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { formatTime } from '@/core/time';
import { sortWarnings } from '@/core/warnings';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { WarningsPicker } from '@/ui/warnings-picker';

import { longestPhaseSec } from './routine-notes';
import { Sheet, useSheet } from './sheet';
import type { TimerForm } from './timer-form';

const GAP = {
  title: msg`Short gap`,
  detail: msg`1.5 seconds to get ready.`,
  hasGaps: true,
  waitsForTap: false,
};
const NO_GAP = {
  title: msg`No gap`,
  detail: msg`The next phase starts at once, for exact intervals.`,
  hasGaps: false,
  waitsForTap: false,
};
const WAIT = {
  title: msg`Wait for a tap`,
  detail: msg`The next phase starts when you are ready.`,
  hasGaps: false,
  waitsForTap: true,
};

/** The options that apply to every phase. */
export function PhaseOptions({ form }: { form: TimerForm }): ReactNode {
  return (
    <Section>
      <BetweenPhasesRow form={form} />
      <WarningsRow form={form} />
    </Section>
  );
}

function BetweenPhasesRow({ form }: { form: TimerForm }): ReactNode {
  const { t } = useLingui();
  const sheet = useSheet();
  const [hasGaps, waitsForTap] = useWatch({
    control: form.control,
    name: ['routine.hasGaps', 'routine.waitsForTap'],
  });
  const gapChoice = hasGaps ? GAP : NO_GAP;
  const chosen = waitsForTap ? WAIT : gapChoice;

  function choose(choice: typeof GAP): void {
    form.setValue('routine.hasGaps', choice.hasGaps, { shouldDirty: true });
    form.setValue('routine.waitsForTap', choice.waitsForTap, { shouldDirty: true });
    sheet.close();
  }

  return (
    <>
      <Row title={t`Between phases`} value={t(chosen.title)} opensScreen onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={t`Between phases`} onClose={sheet.close}>
          <Section>
            {[GAP, NO_GAP, WAIT].map((choice) => (
              <Row
                key={choice.title.id}
                title={t(choice.title)}
                detail={t(choice.detail)}
                isSelected={choice === chosen}
                onPress={() => choose(choice)}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}

function WarningsRow({ form: { control } }: { form: TimerForm }): ReactNode {
  const { t } = useLingui();
  const sheet = useSheet();
  const { field } = useController({ control, name: 'routine.warningsSec' });
  const phaseSec = useWatch({ control, name: 'routine', compute: longestPhaseSec });
  const times = sortWarnings(field.value).map(formatTime);
  const unreachable = field.value.find((seconds) => seconds >= phaseSec);
  const time = formatTime(unreachable ?? 0);

  return (
    <>
      <Row
        title={t`Warnings`}
        value={times.join(' · ') || t({ message: 'None', context: 'warnings' })}
        detail={unreachable ? t`No phase is longer than ${time}.` : undefined}
        opensScreen
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={t`Before a phase ends`} onClose={sheet.close}>
          <WarningsPicker value={field.value} onChange={field.onChange} phaseSec={phaseSec} />
        </Sheet>
      )}
    </>
  );
}
