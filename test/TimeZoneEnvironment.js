const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives tests `setProcessTimeZone`. Jest's copy of `process.env` does not affect `Date`. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
