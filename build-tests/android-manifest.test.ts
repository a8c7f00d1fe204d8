import { existsSync } from 'node:fs';

import { XML } from 'expo/config-plugins';

import {
  APP,
  hasManifest,
  linkedProjects,
  OWN_MODULES,
  readApplication,
  readManifest,
  SURFACES_MODULE,
} from './android-project';

const EXACT_ALARMS_GRANTED = 'SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED';
const EXPO_NOTIFICATIONS = 'node_modules/expo-notifications/android';

const libraries = linkedProjects();

interface Component {
  $: Record<string, string | undefined>;
  'intent-filter'?: { action: Component[] }[];
}

/** Each component, with who may start it and the actions that it answers. */
async function componentsOf(project: string) {
  const components = Object.entries((await readApplication(project)) ?? {})
    .filter(([tag]) => /^(activity|activity-alias|service|receiver|provider)$/.test(tag))
    .flatMap(([, elements]) => elements as Component[]);
  return Object.fromEntries(
    components.map(({ $, 'intent-filter': filters = [] }) => {
      const access = $['android:exported'] === 'false' ? 'private' : $['android:permission'];
      const actions = filters.flatMap(({ action }) => action.map(({ $ }) => $['android:name']));
      const words = [access ?? 'public', ...actions].map((name) => name?.split('.').at(-1));
      return [$['android:name'], words];
    }),
  );
}

async function receiverOf(project: string, name: string) {
  const receivers = (await readApplication(project))?.receiver;
  return receivers?.find(({ $ }) => $['android:name'] === name);
}

test('our own modules are linked', () => {
  expect(libraries).toEqual(expect.arrayContaining(OWN_MODULES));
});

test('with its libraries, the app asks for the permissions that it uses and no others', async () => {
  const manifests = await Promise.all([APP, ...libraries].filter(hasManifest).map(readManifest));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const asked = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') asked.delete($['android:name']);

  expect([...asked].sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.POST_PROMOTED_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.USE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ]);
});

test('the exact-alarm permission that can be refused is asked for up to Android 12 only', async () => {
  expect((await readManifest(APP)).manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  });
});

test.each([
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'android.permission.USE_BIOMETRIC',
])('%s, which a Maven library would add, is blocked', async (name) => {
  expect((await readManifest(APP)).manifest['uses-permission']).toContainEqual({
    $: { 'android:name': name, 'tools:node': 'remove' },
  });
});

test('the surfaces export only the tiles and the assistant’s entry, each behind its permission', async () => {
  expect(await componentsOf(SURFACES_MODULE)).toEqual({
    '.AlertsReceiver': ['private', 'NOTIFICATION_EVENT', EXACT_ALARMS_GRANTED],
    '.CommandActivity': ['private'],
    '.CommandReceiver': ['private'],
    '.CommandService': ['private'],
    '.DismissalReceiver': ['private'],
    '.RedrawReceiver': [
      'private',
      'BOOT_COMPLETED',
      'MY_PACKAGE_REPLACED',
      'TIME_SET',
      EXACT_ALARMS_GRANTED,
    ],
    '.TimerWidgetProvider': ['private', 'APPWIDGET_UPDATE'],
    '.PomodoroTileService': ['BIND_QUICK_SETTINGS_TILE', 'QS_TILE'],
    '.PresetTileService': ['BIND_QUICK_SETTINGS_TILE', 'QS_TILE'],
    '.SetTimerActivity': ['SET_ALARM', 'SET_TIMER'],
  });
});

test('our receiver for alerts has a higher priority than expo-notifications’ own', async () => {
  const ours = await receiverOf(SURFACES_MODULE, '.AlertsReceiver');
  const theirs = await receiverOf(EXPO_NOTIFICATIONS, '.service.NotificationsService');

  expect(ours).toMatchObject({ 'intent-filter': [{ $: { 'android:priority': '0' } }] });
  expect(theirs).toMatchObject({ 'intent-filter': [{ $: { 'android:priority': '-1' } }] });
});

test('the app itself has its screen and its icons, and no service', async () => {
  expect(await componentsOf(APP)).toEqual({
    '.MainActivity': ['public', 'VIEW'],
    'app.dotmatrix.icon.LauncherActivity': ['public'],
    '.Launcher_default': ['public', 'MAIN'],
    '.Launcher_amber': ['public', 'MAIN'],
    '.Launcher_terminal': ['public', 'MAIN'],
    '.Launcher_pocketLcd': ['public', 'MAIN'],
    '.Launcher_vfdCyan': ['public', 'MAIN'],
  });
});

test('Firebase has no configuration, and does not start by itself', async () => {
  expect(existsSync(`${APP}/google-services.json`)).toBe(false);
  expect((await readApplication(APP))?.['meta-data']).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  });
});

test('the database, and nothing else, travels with the phone’s backup', async () => {
  const rules = (name: string) =>
    XML.readXMLAsync({ path: `${SURFACES_MODULE}/src/main/res/xml/${name}.xml` });
  const database = { include: [{ $: { domain: 'file', path: 'SQLite' } }] };

  expect((await readApplication(APP))?.$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/timer_backup',
    'android:dataExtractionRules': '@xml/timer_data_extraction',
  });
  expect(await rules('timer_backup')).toEqual({ 'full-backup-content': database });
  expect(await rules('timer_data_extraction')).toEqual({
    'data-extraction-rules': { 'cloud-backup': [database], 'device-transfer': [database] },
  });
});
