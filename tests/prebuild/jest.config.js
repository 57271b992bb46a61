module.exports = {
  rootDir: "../..",
  roots: ["<rootDir>/tests/prebuild"],
  globalSetup: "<rootDir>/tests/prebuild/createProject.js",
  globalTeardown: "<rootDir>/tests/prebuild/deleteProject.js",
};
