import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HexColor } from '@/core/appearance';
import { parseHexColor } from '@/faces/hex-color';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { SPACE } from '@/ui/theme';

import { ColorPanel } from './color-panel';
import { HexField } from './hex-field';
import { PreviewedPage } from './previewed-page';
import { type ColorSetting, useCustomColor } from './use-custom-color';
import { useSettingControls } from './use-setting-controls';

const FINGER_AT_REST_MS = 500;

export function TextColorScreen(): ReactNode {
  return <ColorScreen setting="customText" />;
}

export function BackgroundColorScreen(): ReactNode {
  return <ColorScreen setting="customBackground" />;
}

function ColorScreen({ setting }: { setting: ColorSetting }): ReactNode {
  const { t } = useLingui();
  const { clock } = useApp().services;
  const { choose } = useSettingControls();
  const { title, custom, color } = useCustomColor(setting);
  // While a colour is being dragged or typed, only the preview shows it. Nothing is stored yet.
  const [dragged, setDragged] = useState<HexColor>();
  const [typed, setTyped] = useState<string>();
  const draft = typed === undefined ? dragged : parseHexColor(typed);

  const drag = useCallback((draggedTo: HexColor) => {
    setTyped(undefined);
    setDragged(draggedTo);
  }, []);

  const pick = useCallback(
    (picked: HexColor | undefined) => {
      setDragged(undefined);
      setTyped(undefined);
      choose({ [setting]: picked });
    },
    [choose, setting],
  );

  // The panel doesn't report a drag that the system cancels, so a colour is also stored once the
  // finger rests on it.
  useEffect(
    () => (dragged ? clock.wakeAfter(FINGER_AT_REST_MS, () => pick(dragged)) : undefined),
    [dragged, clock, pick],
  );

  return (
    <PreviewedPage title={title} draft={draft ? { [setting]: draft } : undefined}>
      <Section>
        <View style={styles.picker}>
          <HexField color={dragged ?? color} typed={typed} onType={setTyped} onPick={pick} />
          <ColorPanel color={color} onDrag={drag} onPick={pick} />
        </View>
      </Section>
      {custom && (
        <Button
          variant="secondary"
          label={t`Use the scheme’s colour`}
          onPress={() => pick(undefined)}
        />
      )}
    </PreviewedPage>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.l, padding: SPACE.l },
});
