const preset = require("jest-expo/jest-preset");

// msw intercepts Node's fetch, which expo/fetch would otherwise replace.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

/** Prefixes of the packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@noble",
  "@exodus",
  "@formatjs",
  "otpauth",
  "pbf",
  "react-error-boundary",
  "lucide-react-native",
  "msw",
  "@mswjs",
  "@open-draft",
  "until-async",
  "rettime",
  "headers-polyfill",
];

module.exports = {
  preset: "jest-expo",
  testMatch: ["**/*.test.ts?(x)"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/tests/e2e/", "<rootDir>/tests/prebuild/"],
  modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/build/"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setUpJest.ts"],
  testTimeout: 120_000,
  // A worker retains part of each test file's modules, so it is restarted above this size.
  workerIdleMemoryLimit: "1GB",
  transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@tests/(.*)$": "<rootDir>/tests/$1",
    "^msw/node$": require.resolve("msw/node"),
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
};
