const { testEnvironment } = require("jest-expo/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

const DEFAULT_TIME_ZONE = "Europe/Stockholm";

/**
 * Adds the global `setTimeZone(name)`. A test only sees a copy of `process.env`, so the real
 * variable has to be assigned from outside the sandbox.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone = DEFAULT_TIME_ZONE) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone();
  }
};
