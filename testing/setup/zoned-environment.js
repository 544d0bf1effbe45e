const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone(name)`. Jest hands them a copy of `process.env`, so they cannot set TZ themselves. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'setup' || event.name === 'test_done') process.env.TZ = 'UTC';
  }
};
