import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { STYLE_IDS } from '@/core/appearance';
import { useFontScale } from '@/hooks/use-font-scale';
import { useSettings } from '@/state/settings';
import { FaceCard } from '@/ui/face-card';
import { SPACE } from '@/ui/theme';
import { STYLE_NAMES } from '@/words/appearance-names';

import { PictureTile, TILE_INSET } from './picture-tile';

/** Wide enough for the longest word in a style's name. */
const MIN_TILE_WIDTH = 78;
const PADDING = SPACE.s;
/** In a taller picture, some styles would stack their digits and others not. */
const PICTURE_ASPECT_RATIO = 1.7;

/** Shows every style at once, in as few rows as the width allows. */
export function StyleGrid(): ReactNode {
  const { t } = useLingui();
  const settings = useSettings();
  const fontScale = useFontScale();
  // Until it is measured, the grid is taken to be as wide as it is on an upright phone.
  const [gridWidth, setGridWidth] = useState(useWindowDimensions().width - 2 * SPACE.l);

  const rowWidth = gridWidth - 2 * PADDING;
  const columns = countColumns(rowWidth, MIN_TILE_WIDTH * fontScale);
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

/** Evens the rows out: where six tiles would fit, the rows get four and three. */
function countColumns(rowWidth: number, minTileWidth: number): number {
  const maxColumns = Math.max(1, Math.floor(rowWidth / minTileWidth));
  const rows = Math.ceil(STYLE_IDS.length / maxColumns);
  return Math.ceil(STYLE_IDS.length / rows);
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
