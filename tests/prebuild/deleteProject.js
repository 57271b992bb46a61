const { rmSync } = require("node:fs");

module.exports = function deleteProject() {
  rmSync(process.env.PREBUILD_DIRECTORY, { recursive: true });
};
