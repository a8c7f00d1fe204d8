import { readFileSync } from 'node:fs';

import { PRESET_MINUTES, singleTimer, STOPWATCH } from '@/core/modes';
import { pause, start } from '@/core/run';
import { surfacesPlan } from '@/surfaces/ios/plan';
import { answer, planRequestSchema, rulesRequestSchema } from '@/surfaces/ios/rules';
import STORED_BY_1_0 from '@/surfaces/ios/stored-by-1.0.json';

import { expo } from '../app.json';
import { snapshotOf } from '../dev/testing/snapshots';
import { swiftSchema, unfilledFields } from '../dev/testing/swift-schema';
import { ALL_SWIFT, bodyOf } from '../dev/testing/swift-source';
import { POMODORO, tabata } from '../dev/testing/timers';
import { at } from '../dev/testing/times';

const now = at('09:10:00');
const asJson = (value: unknown) => JSON.parse(JSON.stringify(value));

const RUNS = {
  'an idle timer': singleTimer(300),
  'a running routine': start(POMODORO, at('09:00:00')),
  'a routine of short phases': start(tabata(), now),
  'a paused timer': pause(start(singleTimer(300), at('09:00:00')), at('09:01:00')),
  'a finish': start(singleTimer(600), at('09:00:00')),
  'a stopwatch': start(STOPWATCH, at('09:00:00')),
};
const COMMANDS = [
  { type: 'start', timer: { mode: 'duration', durationSec: 90 }, isConfirmed: true },
  { type: 'start', timer: { mode: 'pomodoro' }, isConfirmed: true },
  { type: 'start', timer: { mode: 'stopwatch' } },
  { type: 'pause' },
  { type: 'resume' },
  { type: 'reset' },
];

function requestFor(command: object) {
  const snapshot = JSON.stringify(snapshotOf(RUNS['a stopwatch'], { ringUntilStopped: true }));
  return { command, snapshot, now, languageTags: ['en-GB'], mayNotify: true, maySetAlarm: true };
}

test.each(Object.entries(RUNS))('Swift has a field for all of the plan for %s', (_, run) => {
  const plan = asJson(surfacesPlan(snapshotOf(run), now));

  expect(swiftSchema('SurfacesPlan').parse(plan)).toEqual(plan);
});

test.each(COMMANDS)('Swift can send the rules %j', (command) => {
  const request = requestFor(command);

  expect(rulesRequestSchema.parse(swiftSchema('RulesRequest').parse(request))).toEqual(request);
});

test.each(COMMANDS)('Swift has a field for all of the answer to %j', (command) => {
  const json = asJson(answer(rulesRequestSchema.parse(requestFor(command))));

  expect(swiftSchema('RulesAnswer').parse(json)).toEqual(json);
});

test('Swift can ask for the current plan', () => {
  const request = { snapshot: '{}', now };

  expect(planRequestSchema.parse(swiftSchema('PlanRequest').parse(request))).toEqual(request);
});

test('the timeline of version 1.0 can be read once Swift has renamed its keys', () => {
  const literal = bodyOf('AppGroup').find({ rule: { kind: 'dictionary_literal' } });
  let json = JSON.stringify(STORED_BY_1_0.timelineStep);

  for (const [, oldKey, newKey] of literal?.text().matchAll(/("\w+"): ("\w+")/g) ?? []) {
    json = json.replaceAll(`${oldKey}:`, `${newKey}:`);
  }

  expect(swiftSchema('TimelineStep').safeParse(JSON.parse(json)).error).toBeUndefined();
});

test('Swift waits for no field that TypeScript never writes', () => {
  const answers = [
    ...COMMANDS.map((command) => answer(rulesRequestSchema.parse(requestFor(command)))),
    ...Object.values(RUNS).map((run) => ({ change: { plan: surfacesPlan(snapshotOf(run), now) } })),
  ];

  expect(unfilledFields('RulesAnswer', answers)).toEqual([]);
});

test('the Expo module has just the functions that TypeScript declares', () => {
  const typeScript = readFileSync('src/device/ios-module.ts', 'utf8');
  const swift = readFileSync('modules/ios-surfaces/ios/IosSurfacesModule.swift', 'utf8');
  const declared = [...typeScript.matchAll(/^ {2}(\w+)\(/gm)].map(([, name]) => name);
  const defined = [...swift.matchAll(/Function\("(\w+)"\)/g)].map(([, name]) => name);

  expect(new Set(declared)).toEqual(new Set([...defined, 'addListener']));
});

test('Siri and the control offer the app’s presets', () => {
  const rawValues = bodyOf('Preset').findAll({
    rule: { kind: 'integer_literal', inside: { kind: 'enum_entry' } },
  });

  expect(rawValues.map((value) => Number(value.text()))).toEqual(PRESET_MINUTES);
});

test('Swift opens the app group that the app is entitled to', () => {
  const [group] = expo.ios.entitlements['com.apple.security.application-groups'];

  expect(ALL_SWIFT.match(/"group\..+"/g)).toEqual([`"${group}"`]);
});
