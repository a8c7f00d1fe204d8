import { digitsOf } from './digits';

test('Dot Matrix minutes and seconds are 26 dots wide and 7 tall', () => {
  expect(digitsOf('25:00', 'dotMatrix').aspectRatio).toBeCloseTo(26 / 7);
});

test('a palette changes colour after each digit, and not at the colon', () => {
  expect(digitsOf('25:00', 'dotMatrix').colorEdges).toEqual([0.231, 0.462, 0.769, 1]);
});
