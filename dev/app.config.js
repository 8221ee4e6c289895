const config = require('../app.config');

const { name, slug, version, scheme, userInterfaceStyle, extra } = config;

// A development build reads this config at run time, so it needs every value that the app takes
// from `Constants.expoConfig`. Plugins and asset paths are left out, as they are relative to the root.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  extra,
  ios: { bundleIdentifier: config.ios.bundleIdentifier },
  android: { package: config.android.package },
};
