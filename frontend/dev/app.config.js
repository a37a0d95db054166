// Config plugins and icons affect only native builds, which are generated from the parent directory.
const { name, slug, scheme, version, orientation, userInterfaceStyle, ios, android } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  platforms: ['ios', 'android', 'web'],
};
