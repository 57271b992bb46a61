import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";

import { appLifecycle } from "@/adapters/appLifecycle";
import { liveUpdates } from "@/adapters/liveUpdates";

import { type DevEnvironment, getDevApiUrl } from "../devEnvironment";
import { createFakeClipboard } from "../fakeClipboard";
import { createFakeServices } from "../fakeServices";
import { FakeDatePicker, FakeQrScanner } from "../fakeViews";
import { browserCryptography } from "./browserCryptography";
import { browserFiles } from "./browserFiles";
import { openBrowserSqlConnection } from "./browserSqlite";
import { showControlMenu } from "./controlMenu";
import { preserveHiddenScreenLayout } from "./hiddenScreenLayout";

preserveHiddenScreenLayout();

export const environment: DevEnvironment = {
  createServices: () => ({
    ...createFakeServices(AsyncStorage),
    apiUrl: new URLSearchParams(location.search).get("apiUrl") ?? getDevApiUrl(location.hostname),
    openSqlConnection: openBrowserSqlConnection,
    getDeviceLocales: getLocales,
    getUptimeMs: () => performance.now(),
    keychain: AsyncStorage,
    preferences: AsyncStorage,
    appLifecycle,
    clipboard: createFakeClipboard(navigator.clipboard),
    cryptography: browserCryptography,
    files: browserFiles,
    liveUpdates,
    DatePicker: FakeDatePicker,
    QrScanner: FakeQrScanner,
  }),
  showControls(controls, app) {
    // For the browser console and for Playwright, whose screenshots must not show the menu.
    Object.assign(globalThis, { keydue: { ...app, controls } });
    if (!navigator.webdriver) showControlMenu(controls);
  },
};
