import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { type LayoutChangeEvent, Pressable, StyleSheet, View } from 'react-native';

import { hasChoice, type Settings } from '@/core/settings';
import { ProBadge } from '@/ui/pro-badge';
import { Text } from '@/ui/text';
import { PRESSED_OPACITY, SPACE, useTheme } from '@/ui/theme';

import { useSettingControls } from './use-setting-controls';

const RING = { padding: 2, borderWidth: 2.5 };

/** How much wider a tile is than its picture. */
export const TILE_INSET = 2 * (RING.padding + RING.borderWidth);

interface Props {
  name: string;
  choice: Partial<Settings>;
  /** Without this, the tile is as wide as its picture or its name. */
  width?: number;
  onLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** One option of a setting, as a picture with its name beneath. */
export function PictureTile({ name, choice, width, onLayout, children }: Props): ReactNode {
  const { t } = useLingui();
  const theme = useTheme();
  const { settings, isLocked, choose } = useSettingControls();
  const isChosen = hasChoice(settings, choice);

  return (
    <Pressable
      role="radio"
      aria-label={isLocked(choice) ? t`${name}, needs Pro` : name}
      aria-checked={isChosen}
      onPress={() => choose(choice)}
      onLayout={onLayout}
      style={({ pressed }) => [styles.tile, { width }, pressed && { opacity: PRESSED_OPACITY }]}
    >
      <View style={[styles.ring, { borderColor: isChosen ? theme.accent : 'transparent' }]}>
        {children}
        {isLocked(choice) && (
          <View style={styles.badge}>
            <ProBadge />
          </View>
        )}
      </View>
      <Text variant="caption" tone={isChosen ? 'accent' : 'secondary'} style={styles.name}>
        {name}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACE.xs },
  ring: { ...RING, borderRadius: 14 },
  badge: { position: 'absolute', top: -7, right: -1 },
  name: { paddingHorizontal: 2, fontWeight: '500', textAlign: 'center' },
});
