import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRun } from '@/state/run';
import { useSettings } from '@/state/settings';
import { IconButton } from '@/ui/icon-button';

import { useRunControls } from './use-run-controls';

/** Each button has a place of its own, so a second tap on the same spot never hits another. */
export function RunButtons({ color }: { color: string }): ReactNode {
  const { showButton } = useSettings();
  const isRunning = useRun().progress.status === 'running';
  const { main, ...others } = useRunControls();
  const { resetOrUndo, addMinute, skip } = isRunning ? {} : others;
  const places = showButton
    ? [resetOrUndo, addMinute, main, skip, undefined]
    : [resetOrUndo, addMinute, skip];

  return places.map((control, place) => (
    <View key={place} testID={`button-place-${place}`} style={styles.place}>
      {control && (
        <IconButton
          label={control.label}
          icon={control.icon}
          color={color}
          onPress={control.perform}
          style={[styles.button, { borderColor: control === main ? color : `${color}66` }]}
        />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  place: { width: 52, pointerEvents: 'box-none' },
  button: { height: 52, borderRadius: 26, borderWidth: 1 },
});
