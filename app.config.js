// Adds the build's settings to app.json.
module.exports = ({ config }) => ({
  ...config,
  ios: {
    ...config.ios,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // EAS sets the app's build number by itself, but the widget extension takes its own from here.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER ?? config.ios?.buildNumber,
  },
  extra: { ...config.extra, backendUrl: backendUrl() },
});

/** The address of the server that hosts the viewer and sells Pro. A development build needs none. */
function backendUrl() {
  const address = process.env.BACKEND_URL ?? '';
  const profile = process.env.EAS_BUILD_PROFILE;
  const isRelease = profile ? profile !== 'development' : process.env.NODE_ENV === 'production';
  if (address === '' && !isRelease) return undefined;

  const url = URL.parse(address);
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error('Set BACKEND_URL to the server’s HTTPS address, such as https://timer.example');
  }
  return url.origin;
}
