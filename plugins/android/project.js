const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Lets `edit` change the manifest's `<application>`. */
function withApplication(config, edit) {
  return withAndroidManifest(config, (mod) => {
    edit(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults));
    return mod;
  });
}

/** Gives `write` the app's `res` folder. */
function withResourceFiles(config, write) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      await write(path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res'));
      return mod;
    },
  ]);
}

module.exports = { withApplication, withResourceFiles };
