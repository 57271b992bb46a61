import { act, screen } from "@testing-library/react-native";
import { pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import { buildTransferCode } from "@tests/support/transferCodes";
import { Linking } from "react-native";

import { QrScanner } from "./QrScanner";

const GRANTED = { granted: true, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const UNDETERMINED = { granted: false, canAskAgain: true };

const mockGetPermission = jest.fn();
jest.mock("expo-camera", () => ({
  CameraView: jest.requireActual("react-native").View,
  useCameraPermissions: jest.requireActual("expo").createPermissionHook({
    getMethod: () => mockGetPermission(),
    requestMethod: async () => ({ granted: true }),
  }),
}));

async function openScanner(permission) {
  mockGetPermission.mockResolvedValue(permission);
  const app = await renderApp({ services: { QrScanner } });
  await pressControl("tab", "Security");
  await pressButton("Import from Google Authenticator");
  return app;
}

async function emitCameraEvent(handlerName, event) {
  const camera = await screen.findByLabelText("Camera preview");
  await act(async () => camera.props[handlerName](event));
}

test("the camera starts once the user allows it", async () => {
  await openScanner(UNDETERMINED);

  await pressButton("Allow camera");

  expect(screen.getByLabelText("Camera preview")).toBeOnTheScreen();
});

test("a blocked permission leads to the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await openScanner(BLOCKED);

  await pressButton(/settings/i);

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("the camera starts on return from the system settings with the permission granted", async () => {
  const { services } = await openScanner(BLOCKED);
  await act(async () => services.appLifecycle.setVisibility("background"));
  mockGetPermission.mockResolvedValue(GRANTED);

  await act(async () => services.appLifecycle.setVisibility("active"));

  expect(await screen.findByLabelText("Camera preview")).toBeOnTheScreen();
});

test("a detected QR code reaches the screen", async () => {
  await openScanner(GRANTED);

  await emitCameraEvent("onBarcodeScanned", { data: buildTransferCode([{ issuer: "GitHub" }]) });

  expect(screen.getByRole("button", { name: "Import 1 code" })).toBeOnTheScreen();
});

test("a camera that fails to start can be started again", async () => {
  await openScanner(GRANTED);
  await emitCameraEvent("onMountError", { message: "camera is in use" });

  await pressButton("Try again");

  expect(screen.getByLabelText("Camera preview")).toBeOnTheScreen();
});
