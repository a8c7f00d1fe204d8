import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { PRESSED_OPACITY, TOUCH_TARGET } from '@/ui/theme';

const SIZE = 28;
const NO_COLOR = '#A2A2AA';
/** Every block colour is light enough for a dark icon. */
const ICON_COLOR = '#111114';

interface Props extends PressableProps {
  color?: string;
  icon?: LucideIcon;
}

/** A round button in a block's colour. */
export function Swatch({ color = NO_COLOR, icon: Icon, ...rest }: Props): ReactNode {
  return (
    <Pressable
      style={({ pressed }) => [styles.target, pressed && { opacity: PRESSED_OPACITY }]}
      {...rest}
    >
      <View style={[styles.dot, { backgroundColor: color }]}>
        {Icon && <Icon size={16} strokeWidth={2.5} color={ICON_COLOR} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { padding: (TOUCH_TARGET - SIZE) / 2 },
  dot: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
