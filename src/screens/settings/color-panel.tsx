import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { memo, type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import type { HexColor } from '@/core/appearance';
import { SPACE, TOUCH_TARGET } from '@/ui/theme';

const MAX_PANEL_HEIGHT = 200;

interface Props {
  color: HexColor;
  onDrag: (color: HexColor) => void;
  onPick: (color: HexColor) => void;
}

/** Memoised, because the picker rebuilds its gestures at each render, even during a drag. */
export const ColorPanel = memo(function ColorPanel({ color, onDrag, onPick }: Props): ReactNode {
  const { t } = useLingui();
  const height = Math.min(Math.round(useWindowDimensions().height / 4), MAX_PANEL_HEIGHT);
  useDisableSheetDrag();

  return (
    <ColorPicker
      value={color}
      // `onChange` and `onComplete` would be called on the UI thread.
      onChangeJS={({ hex }) => onDrag(hex.toUpperCase())}
      onCompleteJS={({ hex }) => onPick(hex.toUpperCase())}
      colorAnnouncementFormat="hex"
      boundedThumb
      sliderThickness={TOUCH_TARGET}
      style={styles.picker}
    >
      <Panel1
        accessibilityLabel={t`Saturation and brightness`}
        accessibilityHint={t`Double-tap to switch between the two.`}
        thumbSize={32}
        style={[styles.panel, { height }]}
      />
      <HueSlider accessibilityLabel={t`Hue`} thumbSize={TOUCH_TARGET} style={styles.hue} />
    </ColorPicker>
  );
});

/** On iOS a drag down the panel could otherwise pull the whole sheet down with it. */
function useDisableSheetDrag(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const sheet = navigation.getParent();
    sheet?.setOptions({ gestureEnabled: false });
    return () => sheet?.setOptions({ gestureEnabled: true });
  }, [navigation]);
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.l },
  panel: { borderRadius: 10 },
  hue: { borderRadius: TOUCH_TARGET / 2 },
});
