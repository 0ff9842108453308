const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, so setting TZ there does nothing. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    process.env.TZ = this.machineZone;
    await super.teardown();
  }
};
