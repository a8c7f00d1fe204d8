import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { BLOCK_SOUND_IDS } from '@/core/sounds';
import { TRANSLATIONS } from '@/surfaces/android/resources';

import { APP, OWN_MODULES, SURFACES_MODULE } from './android-project';

const files = [APP, ...OWN_MODULES].flatMap((project) =>
  readdirSync(`${project}/src/main`, { recursive: true, encoding: 'utf8' }).map(
    (file) => `${project}/src/main/${file}`,
  ),
);

/** Searches the files whose names have this ending. Each match gives its groups, joined by a slash. */
function found(ending: string, pattern: RegExp) {
  return files
    .filter((file) => file.endsWith(ending))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(pattern)])
    .map(([, ...groups]) => groups.join('/'));
}

/** The file `res/mipmap-hdpi/icon.png` is the resource `mipmap/icon`. */
function resourceOf(file: string) {
  const [type] = path.basename(path.dirname(file)).split('-');
  return `${type}/${path.parse(file).name}`;
}

const resources = [
  ...files.filter((file) => file.includes('/res/')).map(resourceOf),
  ...found('.xml', /<(string|color|dimen|style) name="([\w.]+)"/g),
  ...found('.xml', /"@\+(id)\/(\w+)"/g),
];

test.each(files.filter((file) => file.startsWith('modules/') && file.endsWith('.xml')))(
  '%s is well formed',
  async (file) => {
    expect(Object.keys(await XML.parseXMLAsync(readFileSync(file, 'utf8')))).toHaveLength(1);
  },
);

test('every resource that XML or Kotlin names exists', () => {
  const named = [
    ...found('.xml', /"@([a-z]+)\/(?!abc_)([\w.]+)"/g),
    ...found('.kt', /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
  ];

  expect(named).toContain('layout/timer_widget');
  expect(named.filter((name) => !resources.includes(name))).toEqual([]);
});

test('every class that a manifest or a shortcut names exists', () => {
  const named = [
    ...found(`${SURFACES_MODULE}/src/main/AndroidManifest.xml`, /android:name="\.(\w+)"/g),
    ...found('AndroidManifest.xml', /android:name="app\.dotmatrix\.icon\.(\w+)"/g),
    ...found('shortcuts.xml', /targetClass="app\.dotmatrix\.surfaces\.(\w+)"/g),
  ];

  expect(named).toEqual(expect.arrayContaining(['AlertsReceiver', 'LauncherActivity']));
  expect(found('.kt', /^(?:open )?class (\w+)/gm)).toEqual(expect.arrayContaining(named));
});

test('the launcher has a shortcut for Pomodoro, two presets and the stopwatch', () => {
  expect(found('shortcuts.xml', /android:data="dotmatrixtimer:\/\/start\?([^"]+)"/g)).toEqual([
    'mode=pomodoro',
    'mode=duration&amp;durationSec=300',
    'mode=duration&amp;durationSec=1500',
    'mode=stopwatch',
  ]);
});

const audibleSounds = [...BLOCK_SOUND_IDS.filter((id) => id !== 'none'), 'beep', 'warning'];

test.each(audibleSounds)('the sound %s is a raw resource', (id) => {
  expect(resources).toContain(`raw/${id}`);
});

test.each([
  ['en', 'values'],
  ['es', 'values-b+es'],
  ['es-419', 'values-b+es+419'],
  ['de', 'values-b+de'],
  ['fr', 'values-b+fr'],
  ['zh-Hans', 'values-b+zh+Hans'],
])(
  'the %s catalogue’s names for tiles, shortcuts and the widget are in %s',
  async (locale, folder) => {
    const file = path.join(APP, 'src/main/res', folder, 'timer_strings.xml');
    const xml = await AndroidConfig.Resources.readResourcesXMLAsync({ path: file });

    const strings = AndroidConfig.Resources.getResourceItemsAsObject(xml.resources.string ?? []);

    expect(TRANSLATIONS).toContainEqual({ locale, strings });
  },
);
