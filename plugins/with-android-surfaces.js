const { withPlugins } = require('expo/config-plugins');

const { withFreshLinks } = require('./android/links');
const { withPermissions } = require('./android/permissions');
const { withDatabaseBackup, withoutFirebase } = require('./android/privacy');
const { withResources } = require('./android/resources');

/** What modules/android-surfaces needs of the app's own project. */
module.exports = (config) =>
  withPlugins(config, [
    withPermissions,
    withoutFirebase,
    withDatabaseBackup,
    withResources,
    withFreshLinks,
  ]);
