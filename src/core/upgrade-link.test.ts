import { readUpgradeReason } from './upgrade-link';

test.each([
  [{ feature: 'editor' }, { feature: 'editor' }],
  [{ styleId: 'flip' }, { choice: { styleId: 'flip' } }],
  [{ colorByPhase: 'true' }, { choice: { colorByPhase: true } }],
  [{ palette: 'neon', landscape: 'true' }, { choice: { palette: 'neon' } }],
])('the link %j gives the reason %j', (params, reason) => {
  expect(readUpgradeReason(params)).toEqual(reason);
});

test.each([{}, { feature: 'teleport' }, { styleId: ['flip', 'crt'] }, { styleId: 'sevenSeg' }])(
  'the link %j gives no reason',
  (params) => {
    expect(readUpgradeReason(params)).toEqual({});
  },
);
