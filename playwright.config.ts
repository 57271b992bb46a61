import { defineConfig } from "@playwright/test";
import which from "which";

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  outputDir: "build/playwright",
  reporter: "list",
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 2,
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    { name: "screenshots", testDir: "tests/screenshots", fullyParallel: true },
  ],
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    hasTouch: true,
    actionTimeout: 20_000,
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  webServer: {
    command: `npm run build --workspace dev && expo serve dev/dist --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    timeout: 600_000,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
});
