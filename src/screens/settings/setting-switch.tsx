import type { ReactNode } from 'react';

import { ProBadge } from '@/ui/pro-badge';
import { SwitchRow } from '@/ui/switch-row';

import { useSettingControls } from './use-setting-controls';

interface Props {
  setting:
    | 'colorByPhase'
    | 'haptics'
    | 'ringUntilStopped'
    | 'pomodoroWaitsForTap'
    | 'speakPhases'
    | 'countdownBeeps'
    | 'landscape'
    | 'showButton';
  title: string;
  detail?: string;
}

export function SettingSwitch({ setting, ...words }: Props): ReactNode {
  const { settings, isLocked, choose } = useSettingControls();
  return (
    <SwitchRow
      {...words}
      value={settings[setting]}
      onChange={(isOn) => choose({ [setting]: isOn })}
    >
      {isLocked({ [setting]: true }) && <ProBadge />}
    </SwitchRow>
  );
}
