import { readWish } from './upgrade-link';

test.each([
  [{ feature: 'editor' }, { feature: 'editor' }],
  [{ styleId: 'flip' }, { choice: { styleId: 'flip' } }],
  [{ colorByPhase: 'true' }, { choice: { colorByPhase: true } }],
  [{ palette: 'neon', landscape: 'true' }, { choice: { palette: 'neon' } }],
])('the link %j wishes for %j', (params, wish) => {
  expect(readWish(params)).toEqual(wish);
});

test.each([{}, { feature: 'teleport' }, { styleId: ['flip', 'crt'] }, { styleId: 'sevenSeg' }])(
  'the link %j wishes for nothing',
  (params) => {
    expect(readWish(params)).toEqual({});
  },
);
