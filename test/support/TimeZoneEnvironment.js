const ReactNativeEnvironment = require('react-native/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'Asia/Tokyo';

/**
 * Runs a test file in the zone of its `@timeZone` docblock pragma, and provides
 * `globalThis.setTimeZone(name)`. Tests see only a copy of `process.env`, so they can't set TZ.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
    this.global.setTimeZone(context.docblockPragmas.timeZone ?? DEFAULT_TIME_ZONE);
  }
};
