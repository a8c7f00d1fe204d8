import { useLingui } from '@lingui/react/macro';

import type { HexColor } from '@/core/appearance';
import { faceColors } from '@/faces/colors';
import { useSettings } from '@/state/settings';
import { useIsSystemDark } from '@/ui/theme';

export type ColorSetting = 'customText' | 'customBackground';

interface CustomColor {
  title: string;
  /** Absent while the scheme's colour is in use. */
  custom?: HexColor;
  /** The custom colour, or else the scheme's. */
  color: HexColor;
}

export function useCustomColor(setting: ColorSetting): CustomColor {
  const { t } = useLingui();
  const settings = useSettings();
  const isSystemDark = useIsSystemDark();
  const { digitColors, background } = faceColors(
    { ...settings, palette: 'none' },
    { isSystemDark },
  );
  const custom = settings[setting];

  return setting === 'customText'
    ? { title: t`Text colour`, custom, color: custom ?? digitColors[0] }
    : { title: t`Background`, custom, color: background };
}
