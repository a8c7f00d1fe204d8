import { readFileSync } from 'node:fs';

import { STYLE_IDS } from '@/core/appearance';
import { singleTimer, STOPWATCH } from '@/core/modes';
import { pause, start } from '@/core/run';

import { buildPlan } from './build-plan';
import { snapshotOf } from '../../../dev/testing/snapshots';
import { at } from '../../../dev/testing/times';

const PLAN_KT = 'modules/android-surfaces/android/src/main/java/app/dotmatrix/surfaces/Plan.kt';
const NINE = at('09:00:00');
const running = start(singleTimer(60), NINE);

// Together, these plans use every field. A Chinese label is set in the system font.
const plans = [
  snapshotOf(singleTimer(60), { schemeId: 'transparent', styleId: 'sevenSeg' }),
  snapshotOf(pause(running, NINE)),
  snapshotOf(start(STOPWATCH, NINE)),
  { ...snapshotOf(running), locale: 'zh-Hans' as const },
  ...STYLE_IDS.map((styleId) => snapshotOf(running, { styleId, schemeId: 'sunset' })),
].map((snapshot) => buildPlan(snapshot, NINE));

/** Every field of every object in `data`, however deep. */
function fieldsOf(data: unknown): { name: string; value: unknown }[] {
  if (Array.isArray(data)) return data.flatMap(fieldsOf);
  if (typeof data !== 'object' || data === null) return [];
  return Object.entries(data).flatMap(([name, value]) => [{ name, value }, ...fieldsOf(value)]);
}

const fields = fieldsOf(JSON.parse(JSON.stringify(plans)));

test('the quoted names in Plan.kt are exactly the fields of a plan', () => {
  const quotes = readFileSync(PLAN_KT, 'utf8').matchAll(/"(\w+)"/g);
  const quotedNames = [...quotes].map(([, name]) => name);

  expect(new Set(quotedNames)).toEqual(new Set(fields.map(({ name }) => name)));
});

test('no number is NaN or infinite, which JSON would send as null', () => {
  expect(fields.filter(({ value }) => value === null)).toEqual([]);
});

test('every colour is written as #AARRGGBB', () => {
  const colors = fields.filter(({ name }) => name === 'color' || name === 'captionColor');

  expect(colors.filter(({ value }) => !/^#[0-9A-F]{8}$/.test(String(value)))).toEqual([]);
});

test.each(STYLE_IDS)('a full plan of a glowing %s face stays under 100 kB', (styleId) => {
  const twoHours = start(singleTimer(7200), NINE);

  const plan = buildPlan(snapshotOf(twoHours, { styleId, schemeId: 'amber' }), NINE);

  expect(JSON.stringify(plan).length).toBeLessThan(100_000);
});
