// Expo transpiles only this file. The hook lets it and the plugins import other TypeScript files.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";

import packageJson from "./package.json";
import { readMessages } from "./plugins/translations";
import { type Language, LANGUAGES } from "./src/domain/settings";

/** The App Group, the keychain access group and the extension's bundle identifier derive from this. */
const APPLICATION_ID = "app.keydue";
/** The stores need a higher number for each upload. */
const BUILD_NUMBER = 1;

function getUsageDescriptions(language: Language): Record<string, string> {
  const { cameraPermission, faceIdPermission } = readMessages(language).autofill.native;
  return { NSCameraUsageDescription: cameraPermission, NSFaceIDUsageDescription: faceIdPermission };
}

const config: ExpoConfig = {
  name: "Keydue",
  slug: "keydue",
  scheme: "keydue",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: getUsageDescriptions(language) }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    deploymentTarget: "17.0",
    // The extension has the same entitlements. An App Group is also a keychain access group.
    entitlements: {
      "com.apple.developer.authentication-services.autofill-credential-provider": true,
      "com.apple.security.application-groups": [`group.${APPLICATION_ID}`],
    },
    infoPlist: {
      ...getUsageDescriptions("en"),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    },
    // `pod install` adds the required-reason APIs that the libraries declare.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        // Auto-lock measures the time in the background.
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategorySystemBootTime",
          NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
        },
      ],
      NSPrivacyCollectedDataTypes: [
        // Usage events, with consent.
        { type: "ProductInteraction", purpose: "Analytics" },
        // Encrypted records and a random device id, with cloud sync.
        { type: "OtherUserContent", purpose: "AppFunctionality" },
        { type: "DeviceID", purpose: "AppFunctionality" },
      ].map(({ type, purpose }) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    permissions: ["com.android.vending.BILLING"],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#141414",
    },
  },
  plugins: [
    "./plugins/withAndroidAutofill",
    "./plugins/withDebugLocalNetworking",
    "./plugins/withExtensionResources",
    "./plugins/withoutAndroidBackup",
    "./plugins/withoutGoogleTelemetry",
    "./plugins/withoutPushEntitlement",
    "./plugins/withoutUnusedPermissions",
    "@bacons/apple-targets",
    [
      "expo-build-properties",
      {
        android: { minSdkVersion: 28, usesCleartextTraffic: false },
        // Without the scene life cycle, an app that is built with the iOS 27 SDK terminates at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
    // On Android this option would drop the resources in `values-in`, which Indonesian needs.
    ["expo-localization", { supportedLocales: { ios: LANGUAGES } }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#27388B" }],
    ["expo-secure-store", { configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 80,
        backgroundColor: "#F4F2EE",
        dark: { image: "./assets/splash-icon-dark.png", backgroundColor: "#0E0D0C" },
      },
    ],
    "react-native-quick-crypto",
  ],
};

export default config;
