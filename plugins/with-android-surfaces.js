const { withPlugins } = require('expo/config-plugins');

const { withFreshLinks } = require('./android/links');
const { withPermissions } = require('./android/permissions');
const { withDatabaseBackup, withoutFirebase } = require('./android/privacy');
const { withResources } = require('./android/resources');
const { withSounds } = require('./android/sounds');

/** What the Android modules need of the app's own project. */
module.exports = (config) =>
  withPlugins(config, [
    withPermissions,
    withoutFirebase,
    withDatabaseBackup,
    withResources,
    withSounds,
    withFreshLinks,
  ]);
