import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import type { Settings } from '@/core/settings';
import { ProBadge } from '@/ui/pro-badge';
import { Text } from '@/ui/text';
import { PRESSED_OPACITY, SPACE, useTheme } from '@/ui/theme';

import { useSettingControls } from './use-setting-controls';

/** At this width a phone's edge cuts through a picture, which shows that there are more. */
export const THUMBNAIL = { width: 92, height: 54 };

type PictureSetting = 'styleId' | 'schemeId' | 'palette' | 'endBehaviour' | 'iconId';

interface Props<Key extends PictureSetting> {
  setting: Key;
  options: readonly Settings[Key][];
  names: Record<Settings[Key], MessageDescriptor>;
  renderPicture: (option: Settings[Key]) => ReactNode;
}

/** A setting's options as a row of pictures, which opens scrolled to the chosen one. */
export function PicturePicker<Key extends PictureSetting>(props: Props<Key>): ReactNode {
  const { setting, options, names, renderPicture } = props;
  const { t } = useLingui();
  const { settings, isLocked, choose } = useSettingControls();
  const row = useRef<ScrollView>(null);

  function scrollIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    row.current?.scrollTo({ x: Math.max(0, layout.x - layout.width - SPACE.m), animated: false });
  }

  return (
    <ScrollView
      ref={row}
      horizontal
      role="radiogroup"
      testID={setting}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => (
        <Tile
          key={option}
          name={t(names[option])}
          isChosen={option === settings[setting]}
          isLocked={isLocked({ [setting]: option })}
          onPress={() => choose({ [setting]: option })}
          onLayout={(event) => option === settings[setting] && scrollIntoView(event)}
        >
          {renderPicture(option)}
        </Tile>
      ))}
    </ScrollView>
  );
}

interface TileProps {
  name: string;
  isChosen: boolean;
  isLocked: boolean;
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

function Tile({ name, isChosen, isLocked, children, ...handlers }: TileProps): ReactNode {
  const { t } = useLingui();
  const theme = useTheme();
  return (
    <Pressable
      role="radio"
      aria-label={isLocked ? t`${name}, needs Pro` : name}
      aria-checked={isChosen}
      style={({ pressed }) => [styles.tile, pressed && { opacity: PRESSED_OPACITY }]}
      {...handlers}
    >
      <View style={[styles.ring, { borderColor: isChosen ? theme.accent : 'transparent' }]}>
        {children}
        {isLocked && (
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
  row: { gap: SPACE.xs, padding: SPACE.m },
  tile: { alignItems: 'center', gap: SPACE.xs },
  ring: { padding: 2, borderWidth: 2.5, borderRadius: 14 },
  badge: { position: 'absolute', top: -5, right: -3 },
  name: { paddingHorizontal: SPACE.xs, fontWeight: '500' },
});
