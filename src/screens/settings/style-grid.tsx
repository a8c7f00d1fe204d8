import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { STYLE_IDS } from '@/core/appearance';
import { useSettings } from '@/state/settings';
import { FaceCard } from '@/ui/face-card';
import { SPACE } from '@/ui/theme';
import { useFontScale } from '@/ui/use-font-scale';
import { STYLE_NAMES } from '@/words/appearance-names';

import { PictureTile, TILE_INSET } from './picture-tile';

/** Wide enough for the longest word in a style's name. */
const MIN_TILE_WIDTH = 82;
const PADDING = SPACE.s;
const PICTURE_ASPECT_RATIO = 1.6;

/** Shows every style at once, in as many columns as fit. */
export function StyleGrid(): ReactNode {
  const { t } = useLingui();
  const settings = useSettings();
  // Until it is measured, the grid is taken to be as wide as it is on an upright phone.
  const [gridWidth, setGridWidth] = useState(useWindowDimensions().width - 2 * SPACE.l);

  const rowWidth = gridWidth - 2 * PADDING;
  const columns = Math.max(1, Math.floor(rowWidth / (MIN_TILE_WIDTH * useFontScale())));
  const tileWidth = Math.max(MIN_TILE_WIDTH, Math.floor(rowWidth / columns));
  const width = tileWidth - TILE_INSET;
  const height = Math.round(width / PICTURE_ASPECT_RATIO);

  return (
    <View
      role="radiogroup"
      testID="styleId"
      style={styles.grid}
      onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
    >
      {STYLE_IDS.map((styleId) => (
        <PictureTile
          key={styleId}
          name={t(STYLE_NAMES[styleId])}
          choice={{ styleId }}
          width={tileWidth}
        >
          <FaceCard appearance={{ ...settings, styleId }} width={width} height={height} />
        </PictureTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.m,
    paddingHorizontal: PADDING,
    paddingVertical: SPACE.m,
  },
});
