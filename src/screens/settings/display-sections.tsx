import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { KEEP_AWAKE_CHOICES, type KeepAwake } from '@/core/settings';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';

import { SettingSwitch } from './setting-switch';
import { useSettingControls } from './use-setting-controls';

const KEEP_AWAKE_NAMES: Record<KeepAwake, MessageDescriptor> = {
  off: msg({ message: 'Off', context: 'keep the screen awake' }),
  always: msg`Always`,
  charging: msg`Only while charging`,
};

export function DisplaySections(): ReactNode {
  const { t } = useLingui();
  const { settings, choose } = useSettingControls();

  return (
    <>
      <Section title={t`Timer screen`}>
        <SettingSwitch
          setting="landscape"
          title={t`Landscape`}
          detail={t`Stays sideways, however the phone lies.`}
        />
        <SettingSwitch
          setting="showButton"
          title={t`Start/Pause button`}
          detail={t`Instead of tapping the display.`}
        />
      </Section>
      <Section title={t`Keep the screen awake while a timer runs`}>
        {KEEP_AWAKE_CHOICES.map((keepAwake) => (
          <Row
            key={keepAwake}
            title={t(KEEP_AWAKE_NAMES[keepAwake])}
            isSelected={keepAwake === settings.keepAwake}
            onPress={() => choose({ keepAwake })}
          />
        ))}
      </Section>
    </>
  );
}
