const { expo } = require('../app.json');

// The dev server listens on `PORT`, but Expo hands the app only variables named `EXPO_PUBLIC_…`.
process.env.EXPO_PUBLIC_SERVER_PORT = process.env.PORT || '3000';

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
