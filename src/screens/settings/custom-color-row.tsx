import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsPro } from '@/state/pro';
import { ProBadge } from '@/ui/pro-badge';
import { Row } from '@/ui/row';
import { useTheme } from '@/ui/theme';

import { type ColorSetting, useCustomColor } from './use-custom-color';

const ROUTES = {
  customText: '/settings/text-color',
  customBackground: '/settings/background-color',
} as const;

export function CustomColorRow({ setting }: { setting: ColorSetting }): ReactNode {
  const isPro = useIsPro();
  const { title, custom, color } = useCustomColor(setting);
  const borderColor = useTheme().separator;

  return (
    <Row
      title={title}
      detail={custom}
      opensScreen
      onPress={() => router.navigate(isPro ? ROUTES[setting] : '/upgrade?feature=colors')}
    >
      {isPro ? (
        <View style={[styles.swatch, { backgroundColor: color, borderColor }]} />
      ) : (
        <ProBadge />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 28, height: 28, borderRadius: 14, borderWidth: 1.5 },
});
