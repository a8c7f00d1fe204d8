import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { STYLE_IDS } from '@/core/appearance';
import { FaceCard } from '@/ui/face-card';
import { ProBadge } from '@/ui/pro-badge';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { STYLE_NAMES } from '@/words/appearance-names';

import { DotWeightSlider } from './dot-weight-slider';
import { PicturePicker, THUMBNAIL } from './picture-picker';
import { useSettingControls } from './use-setting-controls';

export function StyleSection(): ReactNode {
  const { t } = useLingui();
  const { settings, isLocked, choose } = useSettingControls();
  const hasDots = settings.styleId === 'dotMatrix';

  return (
    <Section title={t`Display style`}>
      <PicturePicker
        setting="styleId"
        options={STYLE_IDS}
        names={STYLE_NAMES}
        renderPicture={(styleId) => (
          <FaceCard appearance={{ ...settings, styleId }} {...THUMBNAIL} />
        )}
      />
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
