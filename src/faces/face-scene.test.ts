import { Resvg } from '@resvg/resvg-js';
import fc from 'fast-check';

import { type Appearance, DEFAULT_APPEARANCE, DOT_WEIGHTS, STYLE_IDS } from '@/core/appearance';
import type { Reading } from '@/core/reading';
import { formatTime } from '@/core/time';

import type { SceneOptions } from './compose-scene';
import { faceScene } from './face-scene';
import { type Box, isSameSprite, type Scene, type Shape } from './scene';
import { LANDSCAPE, PORTRAIT } from '../../dev/testing/face-room';

const STATUSES = ['idle', 'running', 'paused', 'gap', 'finished', 'overtime'] as const;
const WARNINGS = ['first', 'second'] as const;

function sceneOf(given: Partial<Appearance & Reading & SceneOptions>) {
  const { status = 'running', seconds = 1500, label = '', warning } = given;
  const reading = { status, label, warning, time: formatTime(seconds) };
  const options = { ...PORTRAIT, isSystemDark: true, ...given };
  return faceScene({ ...DEFAULT_APPEARANCE, ...given }, reading, options);
}

const digitsOf = ({ sprites }: Scene) => sprites.filter(({ id }) => id.startsWith('digit'));
const stripOf = ({ sprites }: Scene) => sprites.find(({ id }) => id === 'strip')?.shapes ?? [];
const boxesOf = (scene: Scene) => digitsOf(scene).map(({ box }) => box);
const charactersOf = ({ sprites }: Scene) =>
  sprites.flatMap(({ character }) => character ?? []).join(' ');

function boundsOf(shapes: Shape[] = []): Box {
  const paths = shapes.map(
    ({ path, x, y, scale }) =>
      `<path d="${path}" transform="translate(${x} ${y}) scale(${scale})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg">${paths.join('')}</svg>`;
  const box = new Resvg(svg, { font: { loadSystemFonts: false } }).getBBox();
  if (!box) throw new Error('Nothing was drawn');
  return box;
}

function overflow(inner: Box, outer: Box) {
  return Math.max(
    outer.x - inner.x,
    outer.y - inner.y,
    inner.x + inner.width - outer.x - outer.width,
    inner.y + inner.height - outer.y - outer.height,
  );
}

describe.each(STYLE_IDS)('%s', (styleId) => {
  test.each([PORTRAIT, LANDSCAPE])('draws 25:00 at least 190 pt tall in %j', (size) => {
    const [first] = digitsOf(sceneOf({ styleId, ...size }));

    expect(boundsOf(first?.shapes.slice(-1)).height).toBeGreaterThanOrEqual(190);
  });

  test('sideways, has its digits within 20 pt of the middle of the screen', () => {
    const [first] = digitsOf(sceneOf({ styleId, ...LANDSCAPE }));
    const { y, height } = boundsOf(first?.shapes);

    expect(Math.abs(LANDSCAPE.top + y + height / 2 - 393 / 2)).toBeLessThan(20);
  });

  test('keeps the digits in their places through every status, time and label', () => {
    for (const status of STATUSES) {
      const scene = sceneOf({
        styleId,
        status,
        seconds: 671,
        label: 'Work',
        endBehaviour: 'freeze',
      });
      expect(boxesOf(scene)).toEqual(boxesOf(sceneOf({ styleId })));
    }
  });

  test.each(WARNINGS)('keeps the digits in their places at the %s warning', (warning) => {
    expect(boxesOf(sceneOf({ styleId, warning }))).toEqual(boxesOf(sceneOf({ styleId })));
  });

  test('tells no warning, the first and the second apart by shape alone', () => {
    const drawings = [undefined, ...WARNINGS].map((warning) =>
      stripOf(sceneOf({ styleId, warning, label: 'Talk' }))
        .map(({ path }) => path)
        .join(),
    );

    expect(new Set(drawings).size).toBe(3);
  });

  test('changes only the last digit from 24:59 to 24:58', () => {
    const before = sceneOf({ styleId, seconds: 1499, label: 'Work 2/4' }).sprites;
    const after = sceneOf({ styleId, seconds: 1498, label: 'Work 2/4' }).sprites;

    const changed = after.filter((sprite) => !before.some((old) => isSameSprite(old, sprite)));

    expect(changed.map(({ id }) => id)).toEqual(['digit-3']);
  });

  test('keeps every shape within its box and the face, from a thumbnail to a tablet', () => {
    const anyFace = fc.record({
      width: fc.integer({ min: 60, max: 1366 }),
      height: fc.integer({ min: 60, max: 1366 }),
      status: fc.constantFrom(...STATUSES),
      seconds: fc.constantFrom(0, 48, 1500, 3600, 86_400, 445_507),
      label: fc.constantFrom('', 'Ça', 'Échauffement général 99/99'),
      warning: fc.constantFrom(undefined, ...WARNINGS),
      hasHundredths: fc.boolean(),
      isCompact: fc.boolean(),
    });
    const fits = fc.property(anyFace, (face) => {
      for (const { shapes, box } of sceneOf({ styleId, ...face }).sprites) {
        const drawn = boundsOf(shapes);
        expect(overflow(drawn, box)).toBeLessThan(0.5);
        expect(overflow(drawn, { x: 0, y: 0, ...face })).toBeLessThan(0.5);
      }
    });

    fc.assert(fits, { seed: 1, numRuns: 30 });
  });
});

describe.each(DOT_WEIGHTS)('Dot Matrix at weight %d', (dotWeight) => {
  test.each([
    [230, PORTRAIT],
    [190, LANDSCAPE],
  ])('draws 25:00 at least %d pt tall in %j', (height, size) => {
    const [first] = digitsOf(sceneOf({ dotWeight, ...size }));

    expect(boundsOf(first?.shapes).height).toBeGreaterThanOrEqual(height);
  });
});

test.each([
  ['a stack', 2, PORTRAIT],
  ['the checkmark', 1, { status: 'finished' }],
] as const)('Dot Matrix sets %s on %d panels', (_, panelCount, given) => {
  const ground = sceneOf(given).sprites.find(({ id }) => id === 'ground');

  expect(ground?.shapes).toHaveLength(panelCount);
});

test.each(['dotMatrix', 'sevenSeg', 'sixteenSeg', 'crt'] as const)(
  'the glow of %s ends within the digit’s box, so that it is not cut off',
  (styleId) => {
    const overflows = digitsOf(sceneOf({ styleId, schemeId: 'amber' })).map(({ shapes, box }) => {
      const reach = Math.max(
        ...shapes.map(({ strokeWidth = 0, scale }) => (strokeWidth * scale) / 2),
      );
      return overflow(boundsOf(shapes), box) + reach;
    });

    expect(Math.max(...overflows)).toBeLessThan(0.5);
  },
);

test.each([
  ['a whole screen', true, PORTRAIT],
  ['a thumbnail', false, { width: 90, height: 50 }],
])('in a glowing scheme, %s has a halo: %s', (_, hasHalo, size) => {
  const [first] = digitsOf(sceneOf({ schemeId: 'amber', ...size }));

  expect(first?.shapes.some(({ strokeWidth }) => strokeWidth)).toBe(hasHalo);
});

test('Small & Big draws even 00 minutes big when they stand alone', () => {
  const minutesOnly = (minutes: string) =>
    faceScene(
      { ...DEFAULT_APPEARANCE, styleId: 'smallBig' },
      { status: 'running', label: 'Minutes', time: minutes },
      { ...LANDSCAPE, isSystemDark: true },
    );

  expect(boxesOf(minutesOnly('00'))).toEqual(boxesOf(minutesOnly('25')));
});

test.each([
  [PORTRAIT, 1500, 2],
  [PORTRAIT, 3600, 3],
  [LANDSCAPE, 1500, 1],
])('in %j, %d seconds take %d rows', (size, seconds, rows) => {
  expect(new Set(boxesOf(sceneOf({ ...size, seconds })).map(({ y }) => y)).size).toBe(rows);
});

test.each([
  ['idle', '2 5 0 0'],
  ['running', '2 5 0 0'],
  ['paused', '2 5 0 0 pause'],
  ['gap', '2 5 0 0 hourglass'],
  ['overtime', '2 5 0 0 +'],
] as const)('%s shows %s', (status, characters) => {
  expect(charactersOf(sceneOf({ status }))).toBe(characters);
});

test.each([
  ['checkmark', '✓'],
  ['freeze', '0 0 0 0'],
] as const)('a finish with %s shows %s', (endBehaviour, characters) => {
  expect(charactersOf(sceneOf({ status: 'finished', seconds: 0, endBehaviour }))).toBe(characters);
});

test.each([
  [12, PORTRAIT],
  [7, { width: 64, height: 36 }],
])('a Dot Matrix digit has %d rows of dots in %j', (rows, size) => {
  const path = digitsOf(sceneOf(size))[0]?.shapes[0]?.path;

  const dotTops = path?.match(/,[\d.]+/g);

  expect(new Set(dotTops).size).toBe(rows);
});

test('three digits of hours are all shown', () => {
  expect(charactersOf(sceneOf({ seconds: 445_507 }))).toBe('1 2 3 4 5 0 7');
});

test.each([
  [60, '01'],
  [59, '59'],
])('at %d seconds, the big digits of Small & Big are %s', (seconds, expected) => {
  const big = digitsOf(sceneOf({ styleId: 'smallBig', seconds })).filter(
    ({ box }) => box.height > 190,
  );

  expect(big.map(({ character }) => character).join('')).toBe(expected);
});

test('a palette gives each digit its own colour', () => {
  const colors = digitsOf(sceneOf({ palette: 'neon' })).map(({ shapes }) => shapes[0]?.color);

  expect(colors).toEqual(['#FF2BD1', '#14F1FF', '#C3FF14', '#A45CFF']);
});

test('a label that the dots cannot spell is system text', () => {
  expect(sceneOf({ label: '工作 2/4' }).texts).toMatchObject([{ text: '工作 2/4' }]);
});

describe('beside the sign of a pause, a label', () => {
  test('stays where it was if there is room', () => {
    const running = stripOf(sceneOf({ ...LANDSCAPE, label: 'Work 2/4' }));
    const paused = stripOf(sceneOf({ ...LANDSCAPE, label: 'Work 2/4', status: 'paused' }));

    expect(boundsOf(paused.slice(1)).x).toBeCloseTo(boundsOf(running).x);
  });

  test('is nearly as tall as the sign', () => {
    const paused = stripOf(sceneOf({ ...LANDSCAPE, label: 'Work', status: 'paused' }));
    const sign = boundsOf(paused.slice(0, 1));

    expect(boundsOf(paused.slice(1)).height).toBeGreaterThan(0.8 * sign.height);
  });

  test('moves clear of the sign if it is long', () => {
    const label = 'Warm up slowly 12/99';
    const paused = stripOf(sceneOf({ ...LANDSCAPE, label, status: 'paused' }));
    const sign = boundsOf(paused.slice(0, 1));

    expect(boundsOf(paused.slice(1)).x).toBeGreaterThan(sign.x + sign.width);
  });
});

test('a face with no room yet draws nothing', () => {
  expect(sceneOf({ width: 0, height: 0 }).sprites).toEqual([]);
});
