import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { encode } from 'uqr';

import { Text } from '@/ui/text';
import { RADIUS, SPACE } from '@/ui/theme';

/** What fits 77 × 77 modules. A finer code on a phone's screen doesn't scan from the next seat. */
const MAX_SCANNABLE_LENGTH = 520;
const MAX_CARD_SIZE = 420;
const QUIET_ZONE = SPACE.xl;

export function LinkCode({ link }: { link: string }): ReactNode {
  const { t } = useLingui();
  const { width, height } = useWindowDimensions();
  const cardSize = Math.min(width - 2 * SPACE.l, 0.75 * height, MAX_CARD_SIZE);

  if (link.length > MAX_SCANNABLE_LENGTH) {
    return (
      <Text tone="secondary" style={styles.tooLong}>
        {t`This link is too long for a QR code. Share or copy it instead.`}
      </Text>
    );
  }
  return (
    <View accessible role="img" aria-label={t`QR code of the link`} style={styles.card}>
      <QrCode text={link} width={cardSize - 2 * QUIET_ZONE} />
    </View>
  );
}

function QrCode({ text, width }: { text: string; width: number }): ReactNode {
  const { data, size } = encode(text, { ecc: 'L', border: 0 });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
      <Path d={squares.join('')} fill="black" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // Black on white in dark mode too: not every camera reads an inverted code.
  card: {
    alignSelf: 'center',
    padding: QUIET_ZONE,
    borderRadius: RADIUS,
    backgroundColor: 'white',
  },
  tooLong: { textAlign: 'center' },
});
