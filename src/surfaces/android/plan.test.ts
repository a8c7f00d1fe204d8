import { readFileSync } from 'node:fs';

import { STYLE_IDS } from '@/core/appearance';
import { singleTimer, STOPWATCH } from '@/core/modes';
import { pause, start } from '@/core/run';
import { alertsFor } from '@/surfaces/alerts';

import { buildPlan } from './build-plan';
import { snapshotOf } from '../../../dev/testing/snapshots';
import { at } from '../../../dev/testing/times';

const NINE = at('09:00:00');
const running = start(singleTimer(60), NINE);

function kotlin(file: string) {
  const folder = 'modules/android-surfaces/android/src/main/java/app/dotmatrix/surfaces';
  return readFileSync(`${folder}/${file}.kt`, 'utf8');
}

/** Every `json.getter("key")` or `json.getter("key", ::Class)` in Plan.kt. */
const reads = [...kotlin('Plan').matchAll(/class (\w+)\(json: JSONObject\) \{([^}]*)\}/g)].flatMap(
  ([, owner, body = '']) =>
    [...body.matchAll(/json\.(\w+)\("(\w+)"(?:, ::(\w+))?\)/g)].map(
      ([, getter = '', key = '', itemClass]) => ({ owner, getter, key, itemClass }),
    ),
);

const isString = (value: unknown) => typeof value === 'string';
const isObject = (value: unknown) => JSON.stringify(value)?.startsWith('{') === true;
const isInt = (value: unknown) => Number.isInteger(value) && Math.abs(Number(value)) < 2 ** 31;
const listOf = (isItem: (item: unknown) => boolean) => (value: unknown) =>
  Array.isArray(value) && value.every(isItem);

const ACCEPTS: Record<string, (value: unknown) => boolean> = {
  getString: isString,
  getBoolean: (value) => typeof value === 'boolean',
  getInt: isInt,
  getLong: Number.isSafeInteger,
  getFloat: Number.isFinite,
  getColor: (value) => /^#[0-9A-F]{8}$/.test(String(value)),
  getObject: isObject,
  getObjectOrNull: (value) => value === undefined || isObject(value),
  getStrings: listOf(isString),
  getInts: listOf(isInt),
  getObjects: listOf(isObject),
};

interface Field {
  name: string;
  value: unknown;
  /** Absent where Kotlin doesn't read the field. */
  getter?: string;
}

/** Walks the JSON as Kotlin would, and gives each field that either side knows of. */
function fieldsOf(json: unknown, owner: string): Field[] {
  const written = new Map(Object.entries(json as object));
  const ownReads = reads.filter((read) => read.owner === owner);
  return [...new Set([...written.keys(), ...ownReads.map(({ key }) => key)])].flatMap((key) => {
    const value: unknown = written.get(key);
    const { getter, itemClass } = ownReads.find((read) => read.key === key) ?? {};
    const inner = itemClass
      ? [value ?? []].flat().flatMap((item) => fieldsOf(item, itemClass))
      : [];
    return [{ name: `${owner}.${key}`, value, getter }, ...inner];
  });
}

const snapshots = [
  snapshotOf(singleTimer(60), { schemeId: 'transparent', styleId: 'sevenSeg' }),
  snapshotOf(pause(running, NINE)),
  snapshotOf(start(STOPWATCH, NINE)),
  ...STYLE_IDS.map((styleId) => snapshotOf(running, { styleId, schemeId: 'sunset' })),
];
const fields = snapshots.flatMap((snapshot) =>
  fieldsOf(JSON.parse(JSON.stringify(buildPlan(snapshot, NINE))), 'Plan'),
);

test('Kotlin reads exactly the fields that are written', () => {
  const written = fields.filter(({ value }) => value !== undefined).map(({ name }) => name);

  expect(new Set(reads.map(({ owner, key }) => `${owner}.${key}`))).toEqual(new Set(written));
});

test('each field holds what Kotlin’s getter for it accepts', () => {
  expect(fields.filter(({ getter = '', value }) => !ACCEPTS[getter]?.(value))).toEqual([]);
});

test('Kotlin knows an alert by the start of its id', () => {
  const [alert] = alertsFor(snapshotOf(running), NINE);

  expect(alert?.id).toMatch(/^alert-/);
  expect(kotlin('TimerNotification')).toContain('ALERT_TAG_PREFIX = "alert-"');
});
