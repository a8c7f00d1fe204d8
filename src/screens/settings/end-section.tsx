import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { END_BEHAVIOURS, type EndBehaviour } from '@/core/appearance';
import { useSettings } from '@/state/settings';
import { FaceCard } from '@/ui/face-card';
import { SAMPLE_READINGS } from '@/ui/sample-readings';
import { Section } from '@/ui/section';

import { PicturePicker, THUMBNAIL } from './picture-picker';

const NAMES: Record<EndBehaviour, MessageDescriptor> = {
  freeze: msg`Freeze`,
  checkmark: msg`Checkmark`,
  overtime: msg`Overtime`,
};

const EXPLANATIONS: Record<EndBehaviour, MessageDescriptor> = {
  freeze: msg`The display stays at 00:00.`,
  checkmark: msg`The display turns into a checkmark.`,
  overtime: msg`The timer chimes at zero, then counts up for an hour at most.`,
};

export function EndSection(): ReactNode {
  const { t } = useLingui();
  const settings = useSettings();

  return (
    <Section title={t`At the end`} footer={t(EXPLANATIONS[settings.endBehaviour])}>
      <PicturePicker
        setting="endBehaviour"
        options={END_BEHAVIOURS}
        names={NAMES}
        renderPicture={(endBehaviour) => (
          <FaceCard
            appearance={{ ...settings, endBehaviour }}
            reading={
              endBehaviour === 'overtime' ? SAMPLE_READINGS.overtime : SAMPLE_READINGS.finished
            }
            {...THUMBNAIL}
          />
        )}
      />
    </Section>
  );
}
