import { BLACK, contrast } from './hex-color';
import { readableStripes } from './readable-stripes';
import { tabata } from '../../dev/testing/timers';

test('a black block can be seen on a black background', () => {
  const { routine } = tabata({ blocks: [{ name: 'Work', durationSec: 20, colorHex: BLACK }] });

  const [stripe] = readableStripes(routine, BLACK);

  expect(contrast(String(stripe?.colorHex), BLACK)).toBeGreaterThanOrEqual(3);
});
