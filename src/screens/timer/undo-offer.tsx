import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { PRESSED_OPACITY, SPACE, TOUCH_TARGET } from '@/ui/theme';

import { Announcement } from './announcement';
import type { Rect } from './timer-layout';
import { useUndo } from './use-run-controls';

/** A button that says in words what it would take back. */
export function UndoOffer({ rect, color }: { rect: Rect; color: string }): ReactNode {
  const undo = useUndo();
  if (!undo) return null;

  return (
    <View style={[styles.place, rect]}>
      <Pressable
        role="button"
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={undo.label}
        onPress={undo.perform}
        style={({ pressed }) => [styles.button, pressed && { opacity: PRESSED_OPACITY }]}
      >
        <View style={[styles.outline, { borderColor: `${color}66` }]}>
          <Text
            variant="caption"
            numberOfLines={2}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={[styles.label, { color }]}
          >
            {undo.label}
          </Text>
        </View>
      </Pressable>
      <Announcement message={undo.label} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  button: { height: TOUCH_TARGET, maxWidth: '100%', minWidth: 112, justifyContent: 'center' },
  outline: {
    minHeight: 30,
    maxHeight: TOUCH_TARGET,
    paddingVertical: 2,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
  },
  label: { fontWeight: '600', textAlign: 'center' },
});
