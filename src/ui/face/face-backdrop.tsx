import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Appearance } from '@/core/appearance';
import { faceColors } from '@/faces/colors';

import { useIsSystemDark } from '../theme';

const START = { x: 0, y: 0 };
const ENDS = { down: { x: 0, y: 1 }, across: { x: 1, y: 0 } };

interface Props {
  appearance: Appearance;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** What lies behind a face, from edge to edge. */
export function FaceBackdrop({ appearance, style, children }: Props): ReactElement {
  const isSystemDark = useIsSystemDark();
  const { background, gradients } = useMemo(
    () => faceColors(appearance, { isSystemDark }),
    [appearance, isSystemDark],
  );

  return (
    <View style={[{ backgroundColor: background }, style]}>
      {gradients.map(({ direction, colors, locations }, index) => (
        <LinearGradient
          key={index}
          colors={colors}
          locations={locations}
          start={START}
          end={ENDS[direction]}
          style={StyleSheet.absoluteFill}
        />
      ))}
      {children}
    </View>
  );
}
