const { AndroidConfig } = require('expo/config-plugins');

const { withApplication } = require('./project');

const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/** expo-notifications links Firebase, which must never register the phone with anyone. */
function withoutFirebase(config) {
  return withApplication(config, (application) => {
    for (const name of FIREBASE_SWITCHES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
  });
}

/** The rules leave out pending alerts and the secure store, which another phone can't decrypt. */
function withDatabaseBackup(config) {
  return withApplication(config, (application) => {
    application.$['android:allowBackup'] = 'true';
    application.$['android:fullBackupContent'] = '@xml/timer_backup';
    application.$['android:dataExtractionRules'] = '@xml/timer_data_extraction';
  });
}

module.exports = { withDatabaseBackup, withoutFirebase };
