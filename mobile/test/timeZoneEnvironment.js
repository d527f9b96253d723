const NetworkEnvironment = require('./environment');

/**
 * Gives a test file `setTimeZone(timeZone)`, which lasts until the file ends. A test sees only a
 * copy of `process.env`, so the assignment that changes Date and Intl has to happen here.
 */
module.exports = class TimeZoneEnvironment extends NetworkEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
