import { useStore } from '@nanostores/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useApp } from '@/state/use-app';
import { IconButton } from '@/ui/icon-button';

import { useRunControls } from './use-run-controls';

export function RunButtons({ color }: { color: string }): ReactNode {
  const { state } = useApp();
  const { showButton } = useStore(state.$settings);
  const isRunning = useStore(state.$run).progress.status === 'running';
  const { main, others } = useRunControls();
  const shown = [...(isRunning ? [] : others), ...(showButton ? [main] : [])];

  return shown.map(({ name, label, icon, perform }) => (
    <IconButton
      key={name}
      label={label}
      icon={icon}
      color={color}
      onPress={perform}
      style={[styles.button, { borderColor: `${color}66` }]}
    />
  ));
}

const styles = StyleSheet.create({
  button: { width: 52, height: 52, borderRadius: 26, borderWidth: 1 },
});
