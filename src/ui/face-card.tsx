import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reading } from '@/core/reading';

import { FacePreview } from './face/face-preview';
import { SAMPLE_READINGS } from './sample-readings';
import { RADIUS, useTheme } from './theme';

interface Props extends Omit<ComponentProps<typeof FacePreview>, 'reading'> {
  reading?: Reading;
}

/** A picture of a face. It has an outline, since its background may match the sheet's. */
export function FaceCard({ reading = SAMPLE_READINGS.running, ...face }: Props): ReactNode {
  const borderColor = useTheme().separator;
  const borderRadius = Math.min(RADIUS, face.height / 6);
  return (
    <View style={[styles.card, { borderRadius }]}>
      <FacePreview reading={reading} {...face} />
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor, borderRadius }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', overflow: 'hidden' },
  outline: { borderWidth: StyleSheet.hairlineWidth },
});
