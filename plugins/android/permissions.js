const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// docs/android.md says what each is for. Libraries declare the others that the app uses.
const DECLARED = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.POST_NOTIFICATIONS' },
  { 'android:name': 'android.permission.POST_PROMOTED_NOTIFICATIONS' },
  { 'android:name': 'android.permission.RECEIVE_BOOT_COMPLETED' },
  { 'android:name': 'android.permission.WAKE_LOCK' },
];

// Each comment names the library that would add the permissions below it.
const BLOCKED = [
  // Expo's template and expo-file-system
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-audio, which only iOS plays with
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.RECORD_AUDIO',
  // expo-secure-store, through androidx.biometric
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-application, through the install referrer
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications, through Firebase messaging
  'com.google.android.c2dm.permission.RECEIVE',
  // expo-notifications, through ShortcutBadger
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function withPermissions(config) {
  return AndroidConfig.Permissions.withBlockedPermissions(withDeclared(config), BLOCKED);
}

/** Expo's own helper can't give a permission a `maxSdkVersion`. */
function withDeclared(config) {
  return withAndroidManifest(config, (mod) => {
    const names = DECLARED.map((attributes) => attributes['android:name']);
    AndroidConfig.Permissions.removePermissions(mod.modResults, names);
    mod.modResults.manifest['uses-permission'].push(...DECLARED.map(($) => ({ $ })));
    return mod;
  });
}

module.exports = { withPermissions };
