const { TestEnvironment } = require('jest-environment-node');

/** Sets the time zone from outside the sandbox, where `process.env` is only a copy. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  #machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  constructor(config, context) {
    super(config, context);
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    process.env.TZ = this.#machineZone;
    await super.teardown();
  }
};
