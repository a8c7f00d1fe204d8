const path = require('node:path');
const vm = require('node:vm');

const { build } = require('esbuild');
const { XML } = require('expo/config-plugins');
const tsx = require('tsx/cjs/api');

const { withResourceFiles } = require('./project');

/** Writes the names that Android reads by itself, and the shortcuts that each icon points to. */
function withResources(config) {
  return withResourceFiles(config, async (res) => {
    const { TRANSLATIONS, SHORTCUTS } = await loadResources();
    for (const { locale, strings } of TRANSLATIONS) {
      const file = path.join(res, valuesFolder(locale), 'timer_strings.xml');
      const string = Object.entries(strings).map(([name, text]) => ({ $: { name }, _: text }));
      await XML.writeXMLAsync({ path: file, xml: { resources: { string } } });
    }

    const shortcuts = {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      shortcut: SHORTCUTS.map((shortcut) => shortcutElement(shortcut, config.android.package)),
    };
    await XML.writeXMLAsync({ path: path.join(res, 'xml/shortcuts.xml'), xml: { shortcuts } });
  });
}

/** A plugin can't import TypeScript that uses Lingui's macros, so this bundles it and runs it. */
async function loadResources() {
  const { linguiPlugin } = tsx.require('../../scripts/lingui-plugin.ts', module.filename);
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, '../../src/surfaces/android/resources.ts')],
    plugins: [linguiPlugin],
    globalName: 'resources',
    bundle: true,
    write: false,
  });
  return vm.runInNewContext(`${outputFiles[0].text}; resources`);
}

function valuesFolder(locale) {
  return locale === 'en' ? 'values' : `values-b+${locale.replace('-', '+')}`;
}

function shortcutElement({ id, icon, link }, packageName) {
  return {
    $: {
      'android:shortcutId': id,
      'android:shortcutShortLabel': `@string/${id}`,
      'android:icon': `@drawable/timer_shortcut_${icon}`,
    },
    intent: {
      $: {
        'android:action': 'android.intent.action.VIEW',
        'android:data': link,
        'android:targetPackage': packageName,
        'android:targetClass': 'app.dotmatrix.surfaces.CommandActivity',
      },
    },
  };
}

module.exports = { withResources };
