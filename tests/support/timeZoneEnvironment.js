const PresetEnvironment = require(require("jest-expo/jest-preset").testEnvironment);

const INITIAL_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Adds a global `setTimeZone(name)`. A test cannot set TZ itself, because Jest gives it a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = INITIAL_TIME_ZONE;
  }
};
