import type { ExpoConfig } from "expo/config";

import packageJson from "./package.json";

const APPLICATION_ID = "app.keydue";

const config: ExpoConfig = {
  name: "Keydue",
  slug: "keydue",
  scheme: "keydue",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    deploymentTarget: "17.0",
    entitlements: { "com.apple.security.application-groups": [`group.${APPLICATION_ID}`] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#141414",
    },
  },
  plugins: [
    ["expo-build-properties", { android: { minSdkVersion: 28 } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 80,
        backgroundColor: "#F4F2EE",
        dark: { image: "./assets/splash-icon-dark.png", backgroundColor: "#0E0D0C" },
      },
    ],
  ],
};

export default config;
