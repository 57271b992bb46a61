// Exports the production bundles for iOS and Android, and fails if either holds development or test code.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = "build/export";
const PLATFORMS = ["ios", "android"];
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|tests|benchmarks|node_modules\/(keydue-dev|react-native-web|msw|@faker-js))\//;

function checkBundle(platform: string): void {
  const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const sourceMapPath = join(directory, readdirSync(directory).find((name) => name.endsWith(".map")) ?? "");
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };
  if (!sources.includes("/App.tsx"))
    throw new Error(`${sourceMapPath} does not list /App.tsx; its paths have another form`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${platform} bundle contains ${forbiddenSources.join(", ")}`);
  const { size } = statSync(sourceMapPath.replace(/\.map$/, ""));
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB, none from dev/`);
}

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecodeArguments = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
execFileSync(
  "expo",
  ["export", ...platformArguments, ...bytecodeArguments, "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
  { stdio: "inherit" },
);
PLATFORMS.forEach(checkBundle);
