// Adds the build's settings to app.json.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
  extra: { ...config.extra, backendUrl: backendUrl() },
});

/** The address of the server that hosts the viewer and sells Pro. A development build needs none. */
function backendUrl() {
  const { BACKEND_URL, EAS_BUILD_PROFILE, NODE_ENV } = process.env;
  const isRelease = EAS_BUILD_PROFILE
    ? EAS_BUILD_PROFILE !== 'development'
    : NODE_ENV === 'production';
  if (!BACKEND_URL && !isRelease) return undefined;

  const url = URL.parse(BACKEND_URL ?? '');
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error('Set BACKEND_URL to the server’s HTTPS address, such as https://timer.example');
  }
  return url.origin;
}
