import type { ReactNode } from 'react';
import { Image, type ImageSourcePropType, StyleSheet } from 'react-native';

import type { IconId } from '@/core/settings';

import { useTheme } from './theme';

const CORNER_SHARE = 0.2;

const SOURCES: Record<IconId, ImageSourcePropType> = {
  default: require('../../assets/icons/default.png'),
  amber: require('../../assets/icons/amber.png'),
  terminal: require('../../assets/icons/terminal.png'),
  pocketLcd: require('../../assets/icons/pocketLcd.png'),
  vfdCyan: require('../../assets/icons/vfdCyan.png'),
};

export function IconPicture({ iconId, size }: { iconId: IconId; size: number }): ReactNode {
  const theme = useTheme();
  return (
    <Image
      source={SOURCES[iconId]}
      accessibilityIgnoresInvertColors
      // Android would otherwise hold each icon in memory at its full size.
      resizeMethod="resize"
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_SHARE,
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: theme.separator,
      }}
    />
  );
}
