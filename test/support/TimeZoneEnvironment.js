const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the time zone of its `timeZone` option. A test cannot set `process.env.TZ`
 * itself, because it sees only a copy of the environment.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
