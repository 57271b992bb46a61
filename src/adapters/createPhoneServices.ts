import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { fetch as fetchWithXhr } from "whatwg-fetch";

import type { Services } from "@/services";

import { KeyduePrivacy } from "../../modules/keydue-privacy";
import { ads } from "./ads";
import { createAnalytics } from "./analytics";
import { appLifecycle } from "./appLifecycle";
import { autofill } from "./autofill";
import { billing } from "./billing";
import { biometrics } from "./biometrics";
import { createBreachRanges } from "./breachRanges";
import { clipboard } from "./clipboard";
import { DatePicker } from "./DatePicker";
import { files } from "./files";
import { keychain } from "./keychain";
import { liveUpdates } from "./liveUpdates";
import { notifications } from "./notifications";
import { phoneCryptography } from "./phoneCryptography";
import { QrScanner } from "./QrScanner";
import { siteIcons } from "./siteIcons";
import { openSqlConnection } from "./sqlite";

export function createPhoneServices(apiUrl: string | null): Services {
  return {
    apiUrl,
    openSqlConnection,
    getDeviceLocales: getLocales,
    getUptimeMs: () => KeyduePrivacy.getUptimeMs(),
    keychain,
    preferences: AsyncStorage,
    ads,
    analytics: createAnalytics(apiUrl),
    appLifecycle,
    autofill,
    billing,
    biometrics,
    // On Android, expo/fetch resolves with a partial body when the connection drops. XMLHttpRequest fails.
    breachRanges: createBreachRanges(fetchWithXhr),
    clipboard,
    cryptography: phoneCryptography,
    files,
    liveUpdates,
    notifications,
    siteIcons,
    DatePicker,
    QrScanner,
  };
}
