import { useLingui } from '@lingui/react/macro';
import { type Href, router } from 'expo-router';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSideways } from '@/hooks/use-is-sideways';
import { useRun } from '@/state/run';
import { type ButtonIcon, IconButton } from '@/ui/icon-button';

import type { Rect } from './timer-layout';

/** A running timer shows only Share, so Share is in the corner, upright and sideways. */
export function MenuButtons({ rect, color }: { rect: Rect; color: string }): ReactNode {
  const { t } = useLingui();
  const { mode, progress } = useRun();
  const flexDirection = useIsSideways() ? 'row-reverse' : 'row';
  const isRunning = progress.status === 'running';
  const canShare = mode !== 'stopwatch' && (isRunning || progress.status === 'paused');

  function buttonTo(href: Href, label: string, icon: ButtonIcon): ReactNode {
    return (
      <IconButton label={label} icon={icon} color={color} onPress={() => router.navigate(href)} />
    );
  }

  return (
    <View style={[styles.row, rect, { flexDirection }]}>
      {!isRunning && buttonTo('/modes', t`Modes`, LayoutList)}
      {!isRunning && buttonTo('/settings', t`Settings`, Settings)}
      <View style={styles.space} />
      {canShare && buttonTo('/share', t`Share`, Share)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', alignItems: 'center' },
  space: { flex: 1 },
});
