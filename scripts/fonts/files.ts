import {
  DEFAULT_APPEARANCE,
  DOT_SHAPES,
  DOT_WEIGHTS,
  STYLE_IDS,
  type StyleChoice,
  type StyleId,
} from '@/core/appearance';
import { faceStyle } from '@/faces/face-scene';
import { CHECKMARK, GLYPH_HEIGHT } from '@/faces/glyphs';
import { smallDotMatrix } from '@/faces/styles/small-dot-matrix';
import { type FontLayer, fontName, smallFontName } from '@/surfaces/ios/font-name';

import type { Font } from './font';

export const FONTS_DIR = 'targets/widget/fonts';

const CHOICES = STYLE_IDS.flatMap((styleId): StyleChoice[] =>
  styleId === 'dotMatrix'
    ? DOT_SHAPES.flatMap((dotShape) =>
        DOT_WEIGHTS.map((dotWeight) => ({ styleId, dotShape, dotWeight })),
      )
    : [{ ...DEFAULT_APPEARANCE, styleId }],
);

const FULL_SIZE_FONTS = CHOICES.flatMap((choice): Font[] => {
  const layers: FontLayer[] = hasUnlit(choice) ? ['lit', 'unlit'] : ['lit'];
  return layers.map((layer) => ({
    name: fontName(choice, layer),
    glyphs: faceStyle(choice).glyphs,
    layer,
  }));
});

const SMALL_FONTS = DOT_SHAPES.map((dotShape): Font => ({
  name: smallFontName({ ...DEFAULT_APPEARANCE, styleId: 'dotMatrix', dotShape }),
  glyphs: smallDotMatrix(dotShape).glyphs,
  layer: 'lit',
}));

export const FONTS = [...FULL_SIZE_FONTS, ...SMALL_FONTS].map((font) => ({
  ...font,
  file: `${font.name}.ttf`,
}));

/** The list that registers the fonts, and their measures, by path from the project's root. */
export function fontListings(): Record<string, Buffer> {
  const metrics = Object.fromEntries(STYLE_IDS.map((styleId) => [styleId, metricsOf(styleId)]));
  return {
    'targets/widget/Info.plist': Buffer.from(infoPlist()),
    'src/surfaces/ios/font-metrics.json': Buffer.from(`${JSON.stringify(metrics, null, 2)}\n`),
  };
}

function hasUnlit(choice: StyleChoice): boolean {
  return faceStyle(choice).glyphs[8].unlit !== '';
}

/** Advances are in ems. With these the rules script lays out a face without loading its shapes. */
function metricsOf(styleId: StyleId): object {
  const choice = { ...DEFAULT_APPEARANCE, styleId };
  const glyphs = faceStyle(choice).glyphs;
  return {
    hasUnlit: hasUnlit(choice),
    advances: {
      digit: glyphs[8].advance / GLYPH_HEIGHT,
      colon: glyphs[':'].advance / GLYPH_HEIGHT,
      checkmark: glyphs[CHECKMARK].advance / GLYPH_HEIGHT,
    },
  };
}

function infoPlist(): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
<!-- Written by \`npm run generate:fonts\`. -->
<plist version="1.0">
<dict>
  <key>NSExtension</key>
  <dict>
    <key>NSExtensionPointIdentifier</key>
    <string>com.apple.widgetkit-extension</string>
  </dict>
  <key>UIAppFonts</key>
  <array>
${FONTS.map(({ file }) => `    <string>${file}</string>`).join('\n')}
  </array>
</dict>
</plist>
`;
}
