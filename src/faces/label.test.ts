import { DEFAULT_APPEARANCE, STYLE_IDS } from '@/core/appearance';

import { faceStyle } from './face-scene';
import { spelledLines, systemLines } from './label';

const STRIP = { x: 0, y: 0, width: 240, height: 60 };

describe.each(STYLE_IDS)('%s', (styleId) => {
  const { lettering } = faceStyle({ ...DEFAULT_APPEARANCE, styleId });
  const spell = (label: string) => spelledLines(label, STRIP, lettering);

  test.each([
    'abcdefghijklmnopqrstuvwxyz',
    '0123456789/',
    '¿Añoáéíóúü?',
    '¡Ya!',
    'Größeäü',
    'L’œufàçêëîôù',
  ])('spells %s in its own letters', (label) => {
    expect(spell(label)).toHaveLength(1);
  });

  test.each(['工作 2/4', 'Отдых', 'Tea 🍵', 'Tiếp'])('leaves %s to the system font', (label) => {
    expect(spell(label)).toBeUndefined();
  });

  test('draws an accent', () => {
    expect(spell('Año')).not.toEqual(spell('Ano'));
  });

  test('draws an accent the same, whether or not it was typed apart from its letter', () => {
    expect(spell('An\u0303o')).toEqual(spell('A\u00F1o'));
  });
});

test.each([
  ['Work 2/4', ['Work 2/4']],
  ['Side plank on the left 12/99', ['Side plank on', 'the left 12/99']],
  ['一二三四五六七八九十一二三四五六', ['一二三四五六七八', '九十一二三四五六']],
  ['Oberschenkeldehnung', ['Oberschenkeldehnung']],
])('%s is set as %j', (label, lines) => {
  expect(systemLines(label, STRIP).map(({ text }) => text)).toEqual(lines);
});
