const fs = require('node:fs/promises');
const path = require('node:path');

const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

const { ALTERNATE_ICONS } = require('./alternate-icons');

const CONTENTS = {
  images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  info: { author: 'expo', version: 1 },
};

function withIosIcons(config) {
  return withIconSetNames(withIconSets(config));
}

/** AppIconModule.swift asks for an icon by this name. */
function iconSetName({ id }) {
  return `AppIcon-${id}`;
}

function withIconSets(config) {
  return withDangerousMod(config, [
    'ios',
    async (mod) => {
      const sources = IOSConfig.Paths.getSourceRoot(mod.modRequest.projectRoot);
      for (const icon of ALTERNATE_ICONS) {
        const folder = path.join(sources, 'Images.xcassets', `${iconSetName(icon)}.appiconset`);
        await fs.cp(icon.image, path.join(folder, 'icon.png'));
        await fs.writeFile(path.join(folder, 'Contents.json'), JSON.stringify(CONTENTS, null, 2));
      }
      return mod;
    },
  ]);
}

/** From this setting, Xcode lists the icons in the built app's Info.plist. */
function withIconSetNames(config) {
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const [, app] = IOSConfig.Target.findNativeTargetByName(project, mod.modRequest.projectName);
    const builds = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      project,
      app.buildConfigurationList,
    );
    const names = ALTERNATE_ICONS.map(iconSetName).join(' ');
    for (const [, { buildSettings }] of builds) {
      buildSettings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES = `"${names}"`;
    }
    return mod;
  });
}

module.exports = { withIosIcons };
