import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Appearance } from '@/core/appearance';
import type { Reading } from '@/core/reading';
import { faceScene } from '@/faces/face-scene';
import type { SystemText } from '@/faces/scene';

import { boxStyle } from './box-style';
import { Hundredths, type HundredthsSource } from './hundredths';
import { SpriteView } from './sprite-view';
import { useIsSystemDark } from '../theme';

export interface FaceProps {
  appearance: Appearance;
  reading: Reading;
  width: number;
  height: number;
  /** For the stopwatch only. */
  hundredths?: HundredthsSource;
  /** Keeps no room for a label or a sign that is not there. */
  isCompact?: boolean;
}

/** A picture only: touches and screen readers go to whatever holds it. */
export function Face(props: FaceProps): ReactElement {
  const { appearance, reading, width, height, hundredths, isCompact } = props;
  const isSystemDark = useIsSystemDark();
  const hasHundredths = hundredths !== undefined;
  const options = { width, height, isSystemDark, hasHundredths, isCompact };
  const scene = faceScene(appearance, reading, options);

  return (
    <View aria-hidden style={[styles.face, { width, height }]} testID="face">
      {scene.sprites.map((sprite) => (
        <SpriteView key={sprite.id} sprite={sprite} />
      ))}
      {scene.texts.map((line, index) => (
        <LabelLine key={index} {...line} />
      ))}
      {hundredths && <Hundredths places={scene.hundredths} {...hundredths} />}
    </View>
  );
}

function LabelLine({ text, box, fontSize, fontWeight, color }: SystemText): ReactElement {
  return (
    <View style={[boxStyle(box), styles.line]}>
      {/* The label already takes all the room that there is, so it ignores the text size setting. */}
      <Text
        adjustsFontSizeToFit
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, { fontSize, fontWeight, color }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { pointerEvents: 'none' },
  line: { justifyContent: 'center' },
  text: { textAlign: 'center', includeFontPadding: false },
});
