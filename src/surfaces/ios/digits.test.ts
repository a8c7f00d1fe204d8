import { digitsOf } from './digits';

// In 7-Segment a digit is 48 units wide, the colon 20, and both are 70 tall.

test('the aspect ratio is that of the digits and the colon together', () => {
  expect(digitsOf('25:00', 'sevenSeg').aspectRatio).toBeCloseTo(212 / 70);
});

test('a palette changes colour after each digit, and not at the colon', () => {
  expect(digitsOf('25:00', 'sevenSeg').colorEdges).toEqual([0.226, 0.453, 0.774, 1]);
});
