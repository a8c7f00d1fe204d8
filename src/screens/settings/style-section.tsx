import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ProBadge } from '@/ui/pro-badge';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';

import { DotWeightSlider } from './dot-weight-slider';
import { StyleGrid } from './style-grid';
import { useSettingControls } from './use-setting-controls';

export function StyleSection(): ReactNode {
  const { t } = useLingui();
  const { settings, isLocked, choose } = useSettingControls();
  const hasDots = settings.styleId === 'dotMatrix';

  return (
    <Section title={t`Display style`}>
      <StyleGrid />
      {hasDots && <DotWeightSlider />}
      {hasDots && (
        <SwitchRow
          title={t`Round dots`}
          value={settings.dotShape === 'round'}
          onChange={(isRound) => choose({ dotShape: isRound ? 'round' : 'square' })}
        >
          {isLocked({ dotShape: 'round' }) && <ProBadge />}
        </SwitchRow>
      )}
    </Section>
  );
}
