const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'widget',
  name: 'TimerWidgets',
  displayName: name,
  deploymentTarget: ios.deploymentTarget,
  entitlements: { [APP_GROUPS]: ios.entitlements[APP_GROUPS] },
});
