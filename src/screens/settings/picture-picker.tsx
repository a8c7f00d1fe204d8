import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';

import type { Settings } from '@/core/settings';
import { useSettings } from '@/state/settings';
import { SPACE } from '@/ui/theme';

import { PictureTile } from './picture-tile';

/** At this width a phone's edge cuts through a picture, which shows that there are more. */
export const THUMBNAIL = { width: 92, height: 54 };

type PictureSetting = 'schemeId' | 'palette' | 'endBehaviour' | 'iconId';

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
  const settings = useSettings();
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
        <PictureTile
          key={option}
          name={t(names[option])}
          choice={{ [setting]: option }}
          onLayout={(event) => option === settings[setting] && scrollIntoView(event)}
        >
          {renderPicture(option)}
        </PictureTile>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, paddingHorizontal: SPACE.s, paddingVertical: SPACE.m },
});
