import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { PNG } from 'pngjs';

import { ICON_IDS } from '@/core/settings';

import { APP, readApplication, readManifest } from './android-project';

describe('on Android', () => {
  const aliases = async () => (await readApplication(APP))?.['activity-alias'] ?? [];

  test('each icon is an alias with the shortcuts, and only the default is on', async () => {
    expect(await aliases()).toMatchObject(
      ICON_IDS.map((id) => ({
        $: {
          'android:name': `.Launcher_${id}`,
          'android:targetActivity': 'app.dotmatrix.icon.LauncherActivity',
          'android:enabled': id === 'default' ? 'true' : 'false',
        },
        'meta-data': [{ $: { 'android:resource': '@xml/shortcuts' } }],
      })),
    );
  });

  test('each alias has its own picture', async () => {
    const endings = ['', '_amber', '_terminal', '_pocketlcd', '_vfdcyan'];

    expect(await aliases()).toMatchObject(
      endings.map((ending) => ({ $: { 'android:icon': `@mipmap/ic_launcher${ending}` } })),
    );
  });

  test('the icons start an activity outside the app’s task, which a new icon can’t close', async () => {
    expect((await readApplication(APP))?.activity).toMatchObject([
      { $: { 'android:name': '.MainActivity', 'android:launchMode': 'singleTask' } },
      { $: { 'android:name': 'app.dotmatrix.icon.LauncherActivity', 'android:taskAffinity': '' } },
    ]);
  });

  test('the activity that Expo’s command line starts is exported', async () => {
    const activity = AndroidConfig.Manifest.getRunnableActivity(await readManifest(APP));

    expect(activity?.$['android:exported']).toBe('true');
  });

  test('the activities are declared before the aliases, as Android demands', () => {
    const manifest = readFileSync(`${APP}/src/main/AndroidManifest.xml`, 'utf8');

    expect(manifest.lastIndexOf('<activity ')).toBeLessThan(manifest.indexOf('<activity-alias '));
  });

  test('the app’s links and the development client’s still reach MainActivity', async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest(APP))).toEqual([
      'dotmatrixtimer',
      'exp+dot-matrix-timer',
    ]);
  });
});

describe('on iOS', () => {
  const sources = () => IOSConfig.Paths.getSourceRoot(process.cwd());

  test.each(['Debug', 'Release'])(
    'a %s build has the four alternate icons',
    (buildConfiguration) => {
      const build = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
        IOSConfig.XcodeUtils.getPbxproj(process.cwd()),
        { targetName: path.basename(sources()), buildConfiguration },
      );

      expect(build?.buildSettings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES).toBe(
        '"AppIcon-amber AppIcon-terminal AppIcon-pocketLcd AppIcon-vfdCyan"',
      );
    },
  );

  test.each(ICON_IDS.filter((id) => id !== 'default'))(
    'the %s icon is 1024 pixels square and opaque, as the App Store demands',
    (id) => {
      const file = path.join(sources(), `Images.xcassets/AppIcon-${id}.appiconset/icon.png`);

      const { width, height, alpha } = PNG.sync.read(readFileSync(file));

      expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
    },
  );
});
