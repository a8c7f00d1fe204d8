const { expo } = require('../app.json');

// The native projects are made from the root's config. This one only names the app to Metro.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  android: { package: expo.android.package },
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  platforms: ['ios', 'android', 'web'],
};
