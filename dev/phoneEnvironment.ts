import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { registerDevMenuItems } from "expo-dev-client";

import { createPhoneServices } from "@/adapters/createPhoneServices";

import { type DevEnvironment, getDevApiUrl } from "./devEnvironment";
import { createFakeRemoteServices } from "./fakeServices";

/** The dev server runs on the computer that serves the bundle. */
function getMetroHostname(): string {
  return new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`).hostname;
}

export const environment: DevEnvironment = {
  createServices: () => ({
    ...createPhoneServices(getDevApiUrl(getMetroHostname())),
    ...createFakeRemoteServices(AsyncStorage),
  }),
  showControls: (controls) =>
    void registerDevMenuItems(
      controls.map(({ name, run }) => ({ name, callback: () => void run(), shouldCollapse: true })),
    ),
};
