import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTE_IDS, SCHEME_IDS, type SchemeId } from '@/core/appearance';
import { withOverridesCleared } from '@/core/settings';
import { useSettings } from '@/state/settings';
import { FaceCard } from '@/ui/face-card';
import { Section } from '@/ui/section';
import { PALETTE_NAMES, SCHEME_NAMES } from '@/words/appearance-names';

import { CustomColorRow } from './custom-color-row';
import { PicturePicker, THUMBNAIL } from './picture-picker';
import { SettingSwitch } from './setting-switch';

export function ColorSections(): ReactNode {
  const { t } = useLingui();
  const settings = useSettings();

  return (
    <>
      <Section title={t`Colour scheme`}>
        <PicturePicker
          setting="schemeId"
          options={SCHEME_IDS}
          names={SCHEME_NAMES}
          renderPicture={(schemeId) =>
            schemeId === 'transparent' ? <LightAndDark /> : <SchemePicture schemeId={schemeId} />
          }
        />
        <CustomColorRow setting="customText" />
        <CustomColorRow setting="customBackground" />
      </Section>
      <Section title={t`Multicoloured digits`}>
        <PicturePicker
          setting="palette"
          options={PALETTE_IDS}
          names={PALETTE_NAMES}
          renderPicture={(palette) => (
            <FaceCard appearance={{ ...settings, palette }} {...THUMBNAIL} />
          )}
        />
        <SettingSwitch
          setting="colorByPhase"
          title={t`Colour by phase`}
          detail={t`Pomodoro and your own timers take the colour of the running phase.`}
        />
      </Section>
    </>
  );
}

function SchemePicture({ schemeId }: { schemeId: SchemeId }): ReactNode {
  const settings = useSettings();
  return (
    <FaceCard appearance={{ ...settings, ...withOverridesCleared({ schemeId }) }} {...THUMBNAIL} />
  );
}

/** Transparent follows the system, so its own picture would be a copy of Light or of Dark. */
function LightAndDark(): ReactNode {
  return (
    <View>
      <SchemePicture schemeId="dark" />
      <View style={styles.leftHalf}>
        <View style={THUMBNAIL}>
          <SchemePicture schemeId="light" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  leftHalf: { position: 'absolute', width: THUMBNAIL.width / 2, overflow: 'hidden' },
});
