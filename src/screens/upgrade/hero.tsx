import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Appearance } from '@/core/appearance';
import type { Reading } from '@/core/reading';
import { useIsSideways } from '@/hooks/use-is-sideways';
import { useSettings } from '@/state/settings';
import { FaceCard } from '@/ui/face-card';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

const MAX_FACE_WIDTH = 420;

interface Props {
  title: string;
  detail: string;
  children: ReactNode;
}

/** The picture and the headline at the top of the sheet. */
export function Hero({ title, detail, children }: Props): ReactNode {
  return (
    <View style={styles.hero}>
      <View style={styles.picture}>{children}</View>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.centred}>
        {title}
      </Text>
      <Text tone="secondary" style={styles.centred}>
        {detail}
      </Text>
    </View>
  );
}

interface HeroFaceProps {
  /** How it differs from the person's own face. */
  appearance: Partial<Appearance>;
  reading: Reading;
}

export function HeroFace({ appearance, reading }: HeroFaceProps): ReactNode {
  const settings = useSettings();
  const window = useWindowDimensions();
  const room = useIsSideways() ? window.width * 0.36 : window.width - 2 * SPACE.l;
  const width = Math.min(Math.round(room), MAX_FACE_WIDTH);
  const height = Math.round(width * 0.48);
  return (
    <FaceCard
      appearance={{ ...settings, ...appearance }}
      reading={reading}
      width={width}
      height={height}
    />
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.xs },
  picture: { alignSelf: 'center', gap: SPACE.m, marginBottom: SPACE.m },
  centred: { textAlign: 'center' },
});
