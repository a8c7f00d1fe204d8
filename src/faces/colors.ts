import type { Appearance, HexColor, StyleId } from '@/core/appearance';
import type { WarningLevel } from '@/core/warnings';

import {
  BLACK,
  contrast,
  isDarkColor,
  looksAlike,
  mix,
  readableOn,
  SMALL_TEXT_CONTRAST,
  WHITE,
} from './hex-color';
import { type DigitColors, PALETTES, type Scheme, SCHEMES } from './schemes';

const DIGIT_CONTRAST = 3;
/** A person's own colour may be dim, for a dark room, but never invisible. */
const CUSTOM_CONTRAST = 1.5;
const LCD_GLASS = '#B3BE9F';
const LCD_CRYSTAL = '#171D1A';
const NEGATIVE_LCD_GLASS = '#161B17';
const CRT_RIM: BackgroundGradient['colors'] = ['#00000059', '#00000000', '#00000000', '#00000059'];
const WARNING_COLORS = { amber: '#FFB000', paleAmber: '#FFE566', red: '#FF3226' } as const;
/** The styles that give off light. The CRT does too, but it glows in every dark scheme. */
const LED_STYLES: StyleId[] = ['dotMatrix', 'sevenSeg', 'sixteenSeg'];

export interface ColorContext {
  /** The running phase's own colour. It counts only with colour by phase on. */
  phaseColor?: HexColor;
  warning?: WarningLevel;
  isSystemDark: boolean;
}

/** A gradient from one edge of the background to the other. Colours may end in an alpha pair. */
export interface BackgroundGradient {
  direction: 'down' | 'across';
  colors: [string, string, ...string[]];
  locations: [number, number, ...number[]];
}

export interface FaceColors {
  background: HexColor;
  /** Gradients that lie over the background, in order. */
  gradients: BackgroundGradient[];
  /** For digits drawn straight on the background. */
  text: HexColor;
  /** For buttons and small text on the background. */
  controls: HexColor;
  isDark: boolean;
  /** Whatever is lit has a soft halo. */
  hasGlow: boolean;
  /** What the style puts its digits on: the LCD's glass, a flip card, or else the background. */
  panel: HexColor;
  /** The digits' colours on the panel, from the left and repeating. Labels take the first. */
  digitColors: DigitColors;
}

/**
 * The digits take the first of these that is set: the warning, the phase's colour, the palette, the
 * custom colour and the scheme.
 */
export function faceColors(appearance: Appearance, context: ColorContext): FaceColors {
  const scheme = schemeOf(appearance, context.isSystemDark);
  const { background } = scheme;
  // Light digits are hardest to read on the lightest part of a sky.
  const hardestGround = scheme.sky?.horizon ?? background;
  const panel = panelOf(appearance, scheme, context.warning);
  const isDark = isDarkColor(background);

  function chosenColorsOn(ground: HexColor, schemeColor: HexColor): DigitColors {
    const readable = (color: HexColor): HexColor => readableOn(ground, color, DIGIT_CONTRAST);
    if (appearance.colorByPhase && context.phaseColor) return [readable(context.phaseColor)];
    if (appearance.palette !== 'none') {
      const [first, ...others] = PALETTES[appearance.palette];
      return [readable(first), ...others.map(readable)];
    }
    if (appearance.customText) return [readableOn(ground, appearance.customText, CUSTOM_CONTRAST)];
    return [readable(schemeColor)];
  }

  function digitColorsOn(ground: HexColor, schemeColor: HexColor): DigitColors {
    const chosen = chosenColorsOn(ground, schemeColor);
    if (!context.warning) return chosen;
    return [readableOn(ground, warningColor(context.warning, chosen[0]), DIGIT_CONTRAST)];
  }

  const colorOnPanel = appearance.styleId === 'pocketLcd' ? LCD_CRYSTAL : scheme.text;
  const quietText = mix(appearance.customText ?? scheme.text, background, 0.25);
  return {
    background,
    gradients: gradientsOf(appearance, scheme),
    text: digitColorsOn(hardestGround, scheme.text)[0],
    controls: readableOn(hardestGround, quietText, SMALL_TEXT_CONTRAST),
    isDark,
    hasGlow: isDark && glows(appearance.styleId, scheme),
    panel: panel ?? background,
    digitColors: digitColorsOn(panel ?? hardestGround, colorOnPanel),
  };
}

/** Digits that are amber already turn a paler amber, so that the first warning still shows. */
function warningColor(warning: WarningLevel, usualColor: HexColor): HexColor {
  const { amber, paleAmber, red } = WARNING_COLORS;
  if (warning === 'second') return red;
  return looksAlike(usualColor, amber) ? paleAmber : amber;
}

function glows(styleId: StyleId, scheme: Scheme): boolean {
  return styleId === 'crt' || (LED_STYLES.includes(styleId) && scheme.glows === true);
}

function schemeOf({ schemeId, customBackground }: Appearance, isSystemDark: boolean): Scheme {
  const systemScheme = isSystemDark ? SCHEMES.dark : { ...SCHEMES.light, background: WHITE };
  const scheme = schemeId === 'transparent' ? systemScheme : SCHEMES[schemeId];
  if (!customBackground) return scheme;
  const plain = isDarkColor(customBackground) ? SCHEMES.dark : SCHEMES.light;
  const { text } = contrast(scheme.text, customBackground) < DIGIT_CONTRAST ? plain : scheme;
  return { text, background: customBackground, backlight: scheme.backlight, glows: scheme.glows };
}

function panelOf(
  appearance: Appearance,
  scheme: Scheme,
  warning: WarningLevel | undefined,
): HexColor | undefined {
  if (appearance.styleId === 'flip') return scheme.sky?.zenith ?? cardColor(scheme);
  if (appearance.styleId === 'pocketLcd') return glassColor(appearance, scheme, warning);
  return undefined;
}

function cardColor({ background, text }: Scheme): HexColor {
  const isNearlyBlack = contrast(background, BLACK) < 1.6;
  if (isNearlyBlack) return mix(background, mix(text, WHITE, 0.6), 0.15);
  return mix(background, BLACK, isDarkColor(background) ? 0.4 : 0.07);
}

/** Bright segments need a negative display, whose glass is dark. */
function glassColor(
  { palette, customText }: Appearance,
  { backlight = LCD_GLASS }: Scheme,
  warning: WarningLevel | undefined,
): HexColor {
  const isTextBright = customText && contrast(customText, backlight) < DIGIT_CONTRAST;
  return warning || palette !== 'none' || isTextBright ? NEGATIVE_LCD_GLASS : backlight;
}

function gradientsOf({ styleId }: Appearance, { background, sky }: Scheme): BackgroundGradient[] {
  const gradients: BackgroundGradient[] = [];
  if (sky) {
    const colors: BackgroundGradient['colors'] = [sky.zenith, background, sky.horizon];
    gradients.push({ direction: 'down', colors, locations: [0, 0.55, 1] });
  }
  // On a light ground a dark rim would take contrast from the dark buttons that lie on it.
  if (styleId === 'crt' && isDarkColor(background)) {
    for (const direction of ['down', 'across'] as const) {
      gradients.push({ direction, colors: CRT_RIM, locations: [0, 0.25, 0.75, 1] });
    }
  }
  return gradients;
}
