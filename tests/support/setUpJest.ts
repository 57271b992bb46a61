import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

afterEach(() => {
  if (jest.isMockFunction(Date.now)) Date.now.mockRestore();
});
// @exodus/bytes takes a global Buffer to mean Node's TextDecoder, but tests have Expo's, which is UTF-8 only.
// Loaded without Buffer, it runs the same code as on Hermes.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require("@exodus/bytes/encoding-lite.js");
globalThis.Buffer = nodeBuffer;
