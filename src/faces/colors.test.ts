import fc from 'fast-check';

import {
  type Appearance,
  DEFAULT_APPEARANCE,
  PALETTE_IDS,
  SCHEME_IDS,
  STYLE_IDS,
} from '@/core/appearance';
import type { WarningLevel } from '@/core/warnings';

import { faceColors } from './colors';
import { contrast } from './hex-color';
import { hexColors, optionalColors } from '../../dev/testing/arbitraries';

const PHASE_GREEN = '#30D158';

function colorsOf(choices: Partial<Appearance>, phaseColor = PHASE_GREEN, warning?: WarningLevel) {
  return faceColors(
    { ...DEFAULT_APPEARANCE, ...choices },
    { phaseColor, warning, isSystemDark: true },
  );
}

describe('the digits take', () => {
  test("the scheme's colour by default", () => {
    expect(colorsOf({ schemeId: 'amber' }).digitColors).toEqual(['#FFB000']);
  });

  test('a custom colour before the scheme', () => {
    expect(colorsOf({ schemeId: 'amber', customText: '#123456' }).digitColors).toEqual(['#123456']);
  });

  test('a palette before a custom colour', () => {
    const { digitColors } = colorsOf({ palette: 'rainbow', customText: '#123456' });

    expect(digitColors.slice(0, 4)).toEqual(['#FF4B44', '#FFC61A', '#35D461', '#2E9BFF']);
  });

  test("the phase's colour before a palette", () => {
    expect(colorsOf({ palette: 'rainbow', colorByPhase: true }).digitColors).toEqual([PHASE_GREEN]);
  });

  test.each([
    ['first', '#FFB000'],
    ['second', '#FF3226'],
  ] as const)("the %s warning's colour before the phase's", (warning, color) => {
    expect(colorsOf({ colorByPhase: true }, PHASE_GREEN, warning).digitColors).toEqual([color]);
  });

  test('a paler amber at the first warning, if they are amber already', () => {
    expect(colorsOf({ schemeId: 'amber' }, PHASE_GREEN, 'first').digitColors).toEqual(['#FFE566']);
  });
});

test.each([
  ['dotMatrix', 'amber', true],
  ['sevenSeg', 'neonPink', true],
  ['sixteenSeg', 'vfdCyan', true],
  ['crt', 'dark', true],
  ['crt', 'light', false],
  ['dotMatrix', 'dark', false],
  ['flip', 'amber', false],
] as const)('%s in the %s scheme glows: %s', (styleId, schemeId, hasGlow) => {
  expect(colorsOf({ styleId, schemeId }).hasGlow).toBe(hasGlow);
});

test.each([
  [true, '#000000'],
  [false, '#FFFFFF'],
])('Transparent follows the system: dark %s gives %s', (isSystemDark, background) => {
  const colors = faceColors({ ...DEFAULT_APPEARANCE, schemeId: 'transparent' }, { isSystemDark });

  expect(colors).toMatchObject({ background, isDark: isSystemDark });
});

test("a light custom background turns the Dark scheme's digits dark", () => {
  expect(colorsOf({ customBackground: '#FFD400' }).text).toBe('#1A1917');
});

test('a custom colour that matches the background is shifted until it shows', () => {
  const { text } = colorsOf({ customText: '#000000', customBackground: '#000000' });

  expect(contrast(text, '#000000')).toBeGreaterThanOrEqual(1.5);
});

test("a custom background replaces Sunset's gradient", () => {
  expect(colorsOf({ schemeId: 'sunset', customBackground: '#102030' }).gradients).toEqual([]);
});

test('Pocket LCD has dark segments on grey-green glass', () => {
  expect(colorsOf({ styleId: 'pocketLcd' })).toMatchObject({
    panel: '#B3BE9F',
    digitColors: ['#171D1A'],
  });
});

test("a bright custom colour turns Pocket LCD's glass dark", () => {
  const colors = colorsOf({ styleId: 'pocketLcd', customText: '#FFFFFF' });

  expect(colors).toMatchObject({ panel: '#161B17', digitColors: ['#FFFFFF'] });
});

describe('whatever is chosen', () => {
  const anyChoices = fc.record({
    styleId: fc.constantFrom(...STYLE_IDS),
    schemeId: fc.constantFrom(...SCHEME_IDS),
    palette: fc.constantFrom(...PALETTE_IDS),
    customText: optionalColors,
    customBackground: optionalColors,
  });

  test('the controls have a contrast of 4.5 on the background', () => {
    const controlsShow = fc.property(anyChoices, (choices) => {
      const { controls, background } = colorsOf(choices);
      expect(contrast(controls, background)).toBeGreaterThanOrEqual(4.5);
    });

    fc.assert(controlsShow, { seed: 1, numRuns: 500 });
  });

  test("a phase's colour has a contrast of 3 on what it is drawn on", () => {
    const phaseShows = fc.property(anyChoices, hexColors, (choices, phaseColor) => {
      const colors = colorsOf({ ...choices, colorByPhase: true }, phaseColor);
      expect(contrast(colors.text, colors.background)).toBeGreaterThanOrEqual(3);
      expect(contrast(colors.digitColors[0], colors.panel)).toBeGreaterThanOrEqual(3);
    });

    fc.assert(phaseShows, { seed: 1, numRuns: 500 });
  });

  test.each(['first', 'second'] as const)('the %s warning has a contrast of 3', (warning) => {
    const warningShows = fc.property(anyChoices, (choices) => {
      const colors = colorsOf(choices, PHASE_GREEN, warning);
      expect(contrast(colors.text, colors.background)).toBeGreaterThanOrEqual(3);
      expect(contrast(colors.digitColors[0], colors.panel)).toBeGreaterThanOrEqual(3);
    });

    fc.assert(warningShows, { seed: 1, numRuns: 300 });
  });

  test('every colour of a palette has a contrast of 3 on the panel', () => {
    const paletteShows = fc.property(anyChoices, (choices) => {
      fc.pre(choices.palette !== 'none');
      const { digitColors, panel } = colorsOf(choices);
      expect(digitColors.filter((color) => contrast(color, panel) < 3)).toEqual([]);
    });

    fc.assert(paletteShows, { seed: 1 });
  });
});
