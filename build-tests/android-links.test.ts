import { readFileSync } from 'node:fs';

import { APP } from './android-project';
import { expo } from '../app.json';

const packageFolder = expo.android.package.replaceAll('.', '/');
const activity = readFileSync(`${APP}/src/main/java/${packageFolder}/MainActivity.kt`, 'utf8');

test('a restored screen drops its used link before React Native can read it', () => {
  expect(activity).toMatch(/fun onCreate\([^}]*intent\.data = null[^}]*super\.onCreate\(/);
});

test('a new link is kept for a router that is still starting', () => {
  expect(activity.match(/fun onNewIntent\([^}]*\}/g)).toEqual([
    expect.stringContaining('setIntent(intent)'),
  ]);
});
