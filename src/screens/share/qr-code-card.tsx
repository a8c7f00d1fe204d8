import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { RADIUS, SPACE } from '@/ui/theme';

import { type QrCode, wholePixelWidth } from './qr-code';

/** On the narrowest phones, the card takes half of the page's margins too. */
const MIN_WIDTH = 304;
const MAX_WIDTH = 420;
/** On a phone that lies on its side, this leaves room for the header. */
const MAX_HEIGHT_FRACTION = 0.72;

export function QrCodeCard({ code }: { code: QrCode }): ReactNode {
  const { t } = useLingui();
  const { width, height, scale } = useWindowDimensions();
  const pageWidth = Math.max(width - 2 * SPACE.l, MIN_WIDTH);
  const cardWidth = Math.min(pageWidth, MAX_WIDTH, Math.floor(MAX_HEIGHT_FRACTION * height));
  const codeWidth = wholePixelWidth(code, cardWidth, scale);
  return (
    <View
      accessible
      role="img"
      aria-label={t`QR code of the link`}
      accessibilityIgnoresInvertColors
      style={[styles.card, { width: cardWidth }]}
    >
      <Svg width={codeWidth} height={codeWidth} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Path d={code.path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    // It is white in dark mode too, because not every camera reads an inverted code.
    backgroundColor: 'white',
  },
});
