import "react-native-gesture-handler/jestSetup";
import { cleanupAsync } from "@testing-library/react-native/pure";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Testing Library's own hook runs after this one and yields to the event loop before it unmounts.
// A pending timer of React Navigation or FlashList would then set state outside act().
afterEach(cleanupAsync);

afterEach(() => {
  if (jest.isMockFunction(Date.now)) Date.now.mockRestore();
});

// @exodus/bytes takes a global Buffer to mean Node's TextDecoder, but tests have Expo's, which is UTF-8 only.
// Loaded without Buffer, it runs the same code as on Hermes.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require("@exodus/bytes/encoding-lite.js");
globalThis.Buffer = nodeBuffer;
