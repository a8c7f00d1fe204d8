const fs = require('node:fs/promises');
const path = require('node:path');

const { XML } = require('expo/config-plugins');

const { ALTERNATE_ICONS } = require('./alternate-icons');
const { withApplication, withResourceFiles } = require('../android/project');

const LAUNCHER_CATEGORY = 'android.intent.category.LAUNCHER';
const LAUNCHER_ACTIVITY = 'app.dotmatrix.icon.LauncherActivity';

function withAndroidIcons(config) {
  return withResourceFiles(withAliases(config), (res) =>
    Promise.all(ALTERNATE_ICONS.map((icon) => writeIcon(res, icon))),
  );
}

/** Every icon is an alias, the default too, so that MainActivity and its links stay enabled. */
function withAliases(config) {
  return withApplication(config, (application) => {
    const main = application.activity.find(({ $ }) => $['android:name'] === '.MainActivity');
    main['intent-filter'] = main['intent-filter'].filter(
      ({ category = [] }) => !category.some(({ $ }) => $['android:name'] === LAUNCHER_CATEGORY),
    );

    // Android demands a target before its aliases. In the module's manifest, it would be merged after.
    const others = application.activity.filter(({ $ }) => $['android:name'] !== LAUNCHER_ACTIVITY);
    application.activity = [...others, launcherActivity()];
    application['activity-alias'] = [
      alias('default', 'ic_launcher'),
      ...ALTERNATE_ICONS.map((icon) => alias(icon.id, resourceName(icon))),
    ];
  });
}

/**
 * The empty affinity keeps this activity out of the app's task, and LauncherActivity.kt says why.
 * It is exported because `expo run:android --app-id` starts it directly, and not through an alias.
 */
function launcherActivity() {
  return {
    $: {
      'android:name': LAUNCHER_ACTIVITY,
      'android:taskAffinity': '',
      'android:excludeFromRecents': 'true',
      'android:exported': 'true',
      'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
    },
  };
}

/** AppIconModule.kt finds an alias by its name. Home screens remember it, so it must not change. */
function alias(id, mipmap) {
  return {
    $: {
      'android:name': `.Launcher_${id}`,
      'android:targetActivity': LAUNCHER_ACTIVITY,
      'android:icon': `@mipmap/${mipmap}`,
      'android:enabled': String(id === 'default'),
      'android:exported': 'true',
    },
    'intent-filter': [
      {
        action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
        category: [{ $: { 'android:name': LAUNCHER_CATEGORY } }],
      },
    ],
    'meta-data': [
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ],
  };
}

function resourceName({ id }) {
  return `ic_launcher_${id.toLowerCase()}`;
}

/** An adaptive icon, and a plain picture for Android 7. */
async function writeIcon(res, icon) {
  const name = resourceName(icon);
  await fs.cp(icon.image, path.join(res, `mipmap-xxxhdpi/${name}.png`));
  await fs.cp(icon.foreground, path.join(res, `mipmap-xxxhdpi/${name}_foreground.png`));

  const layers = {
    $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
    background: { color: { $: { 'android:color': icon.background } } },
    foreground: { $: { 'android:drawable': `@mipmap/${name}_foreground` } },
    monochrome: { $: { 'android:drawable': '@mipmap/ic_launcher_monochrome' } },
  };
  const file = path.join(res, `mipmap-anydpi-v26/${name}.xml`);
  await XML.writeXMLAsync({ path: file, xml: { 'adaptive-icon': layers } });
}

module.exports = { withAndroidIcons };
