import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSideways } from '@/hooks/use-is-sideways';
import { useIsRinging } from '@/state/ringer';
import { useRun } from '@/state/run';
import { useSettings } from '@/state/settings';
import { IconButton } from '@/ui/icon-button';
import { TOUCH_TARGET } from '@/ui/theme';

import type { Rect } from './timer-layout';
import { useRunControls } from './use-run-controls';

// The button that is used most is in the middle, or sideways in the corner, under a thumb.
const UPRIGHT_PLACES = {
  usual: ['reset', 'back', 'addMinute', 'skip', 'empty'],
  withMainButton: ['reset', 'back', 'main', 'skip', 'addMinute'],
} as const;
const SIDEWAYS_PLACES = {
  usual: ['reset', 'back', 'skip', 'addMinute'],
  withMainButton: ['reset', 'back', 'skip', 'addMinute', 'main'],
} as const;

/** Each button has a place of its own, so a second tap on the same spot never hits another. */
export function RunButtons({ rect, color }: { rect: Rect; color: string }): ReactNode {
  const { showButton } = useSettings();
  const { status } = useRun().progress;
  const isRinging = useIsRinging();
  const { activate, reset, back, addMinute, skip } = useRunControls();
  const { usual, withMainButton } = useIsSideways() ? SIDEWAYS_PLACES : UPRIGHT_PLACES;

  const buttons = {
    // On a finished timer, the main button would be a second Reset.
    main: status === 'finished' && !isRinging ? undefined : activate,
    reset: status === 'running' ? undefined : reset,
    back,
    addMinute,
    skip,
    empty: undefined,
  };

  return (
    <View style={[styles.row, rect]}>
      {(showButton ? withMainButton : usual).map((name) => (
        <View key={name} testID="button-place" style={styles.place}>
          {buttons[name] && (
            <IconButton
              label={buttons[name].label}
              icon={buttons[name].icon}
              color={color}
              onPress={buttons[name].perform}
              style={name === 'main' ? [styles.main, { borderColor: `${color}66` }] : styles.button}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row' },
  place: { flex: 1, justifyContent: 'center' },
  button: { flex: 1 },
  main: { alignSelf: 'center', borderRadius: TOUCH_TARGET / 2, borderWidth: 1 },
});
