// Native projects are generated from the root config; this one only serves the dev bundles.
const { name, slug, version, scheme, userInterfaceStyle, extra } = require('../app.config');

module.exports = { name, slug, version, scheme, userInterfaceStyle, extra };
