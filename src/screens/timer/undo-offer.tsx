import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { PRESSED_OPACITY, SPACE, TOUCH_TARGET } from '@/ui/theme';
import { useIsSideways } from '@/ui/use-is-sideways';

import { Announcement } from './announcement';
import type { Rect } from './timer-layout';
import { useRunControls } from './use-run-controls';

interface Props {
  rect: Rect;
  color: string;
  background: string;
  onPress: () => void;
}

/** Says in words what it would take back. It is far from the buttons that it undoes. */
export function UndoOffer({ rect, color, background, onPress }: Props): ReactNode {
  const { undo } = useRunControls();
  const alignItems = useIsSideways() ? 'flex-end' : 'center';
  if (!undo) return null;

  return (
    <View style={[styles.place, rect, { alignItems }]}>
      <Pressable
        role="button"
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={undo.label}
        onPress={onPress}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: background, borderColor: `${color}66` },
          pressed && { opacity: PRESSED_OPACITY },
        ]}
      >
        <Text
          variant="caption"
          numberOfLines={2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={[styles.label, { color }]}
        >
          {undo.label}
        </Text>
      </Pressable>
      <Announcement message={undo.label} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute' },
  button: {
    height: TOUCH_TARGET,
    maxWidth: '100%',
    minWidth: 112,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
  },
  label: { fontWeight: '600', textAlign: 'center' },
});
