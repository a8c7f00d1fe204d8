import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { LOCALES } from '@/core/locale';
import { answer } from '@/surfaces/ios/rules';

import { app, extension, filesOf, plistOf, project } from './ios-project';
import { expo } from '../app.json';
import { FONTS } from '../scripts/fonts/files';

const sourcesIn = (folder: string) =>
  readdirSync(folder).filter((file) => /\.(swift|xcstrings)$/.test(file));

const targetsWith = (file: string) =>
  Object.entries({ app, extension })
    .filter(([, target]) => filesOf(target).includes(file))
    .map(([name]) => name);

describe.each(Object.entries({ app, extension }))('the %s', (_, target) => {
  test('is in the app group', () => {
    expect(plistOf(target, 'CODE_SIGN_ENTITLEMENTS')).toMatchObject({
      'com.apple.security.application-groups':
        expo.ios.entitlements['com.apple.security.application-groups'],
    });
  });

  test('inherits the project’s linker flags', () => {
    const { buildSettings } = target.getDefaultConfiguration().props;

    expect(buildSettings.OTHER_LDFLAGS ?? ['$(inherited)']).toContain('$(inherited)');
  });

  test('needs iOS 18', () => {
    expect(Number(target.getDefaultBuildSetting('IPHONEOS_DEPLOYMENT_TARGET'))).toBe(18);
  });
});

test('the extension is a widget extension', () => {
  expect(plistOf(extension, 'INFOPLIST_FILE').NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test('the extension’s identifier lies under the app’s', () => {
  expect(extension.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(
    `${expo.ios.bundleIdentifier}.widget`,
  );
});

test('the app embeds the extension', () => {
  expect(filesOf(app)).toContain('TimerWidgets.appex');
});

test('the app may show live activities', () => {
  expect(plistOf(app, 'INFOPLIST_FILE').NSSupportsLiveActivities).toBe(true);
});

test('the app says why it sets alarms', () => {
  expect(plistOf(app, 'INFOPLIST_FILE').NSAlarmKitUsageDescription).toContain('until you stop it');
});

test('the project links AlarmKit weakly, in debug and release builds', () => {
  const flags = { OTHER_LDFLAGS: '$(inherited) -weak_framework AlarmKit' };
  const builds = project.props.buildConfigurationList.props.buildConfigurations;

  expect(builds.map((build) => build.props.buildSettings)).toMatchObject([flags, flags]);
});

test('the app is entitled to time-sensitive alerts, and not to push', () => {
  expect(Object.keys(plistOf(app, 'CODE_SIGN_ENTITLEMENTS')).sort()).toEqual([
    'com.apple.developer.usernotifications.time-sensitive',
    'com.apple.security.application-groups',
  ]);
});

test.each(sourcesIn('targets/widget/_shared'))('%s is in both targets', (file) => {
  expect(targetsWith(file)).toEqual(['app', 'extension']);
});

test.each([...sourcesIn('targets/app'), 'timer-rules.js', 'chime.wav'])(
  '%s is in the app only',
  (file) => {
    expect(targetsWith(file)).toEqual(['app']);
  },
);

test.each([
  ...sourcesIn('targets/widget'),
  ...sourcesIn('targets/widget/Views'),
  ...FONTS.map(({ file }) => file),
])('%s is in the extension only', (file) => {
  expect(targetsWith(file)).toEqual(['extension']);
});

test('the extension registers every font', () => {
  expect(plistOf(extension, 'INFOPLIST_FILE').UIAppFonts).toEqual(FONTS.map(({ file }) => file));
});

test('the project knows all six languages', () => {
  expect(project.props.knownRegions).toEqual(expect.arrayContaining([...LOCALES]));
});

test('Xcode is told that the phrases are a string catalogue', () => {
  const resources = app
    .getResourcesBuildPhase()
    .props.files.map((file) => file.props.fileRef?.props);

  expect(resources).toContainEqual(
    expect.objectContaining({
      path: '../targets/app/AppShortcuts.xcstrings',
      explicitFileType: 'text.json.xcstrings',
    }),
  );
});

test.each(LOCALES)('the bundled rules script replies in %s as its source does', (locale) => {
  const rules = runInNewContext(`${readFileSync('ios/timer-rules.js', 'utf8')};TimerRules`);
  const command = { type: 'pause' } as const;
  const request = { command, now: 0, languageTags: [locale], mayNotify: true, maySetAlarm: true };

  expect(JSON.parse(rules.answerJson(JSON.stringify(request)))).toEqual(answer(request));
});

test('the Expo module is linked', () => {
  const linked = execFileSync('npx', [
    'expo-modules-autolinking',
    'resolve',
    '-p',
    'apple',
    '--json',
  ]);

  expect(JSON.parse(linked.toString()).modules).toContainEqual(
    expect.objectContaining({ swiftModuleNames: ['IosSurfaces'] }),
  );
});

test('the app connects the Expo module first thing at launch', () => {
  expect(readFileSync('ios/DotMatrixTimer/AppDelegate.swift', 'utf8')).toMatch(
    /didFinishLaunchingWithOptions[^{]+\{\s+AppSurfaces\.connect\(\)/,
  );
});
