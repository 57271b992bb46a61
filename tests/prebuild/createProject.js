const { execFileSync } = require("node:child_process");
const { cpSync, mkdtempSync, symlinkSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");

const INPUT_PATHS = [
  "app.config.ts",
  "assets",
  "modules",
  "package.json",
  "plugins",
  "src",
  "targets",
  "tsconfig.json",
];

/** Runs `expo prebuild` on a copy, because it writes to the project directory and to package.json. */
module.exports = function createProject({ rootDir }) {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "keydue-prebuild-"));
  process.env.PREBUILD_DIRECTORY = projectDirectory;
  for (const inputPath of INPUT_PATHS)
    cpSync(path.join(rootDir, inputPath), path.join(projectDirectory, inputPath), { recursive: true });
  symlinkSync(path.join(rootDir, "node_modules"), path.join(projectDirectory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, APPLE_TEAM_ID: "ABCDE12345", CI: "1", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
    stdio: "inherit",
  });
};
